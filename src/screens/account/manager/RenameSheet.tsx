import { useState } from 'react';

import { ErrorBanner } from '../../../components/account/ErrorBanner';
import type { DialogProps } from '../../../components/account/useDialog';
import { Button } from '../../../components/actions/Button';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/overlay/Sheet';
import { useAsyncAction } from '../../../core/useAsyncAction';
import { useAccountServices } from '../../../features/accounts/application/AccountsContext';
import type { Account } from '../../../features/accounts/domain/account';
import { nicknameSchema } from '../../../features/accounts/domain/signInForm';

export function RenameSheet({ account, visible, onClose }: DialogProps & { account: Account }) {
  const { manager } = useAccountServices();
  const [text, setText] = useState(
    account.displayName === account.memberName ? '' : account.displayName,
  );
  const { data: nickname, error } = nicknameSchema.safeParse(text);
  const rename = useAsyncAction(async () => {
    if (nickname !== undefined) {
      await manager.renameAccount(account, nickname);
      onClose();
    }
  });

  return (
    <Sheet
      visible={visible}
      onDismiss={onClose}
      title="Ausweis umbenennen"
      subtitle={account.cardNumber}
      footer={
        <>
          <ErrorBanner title="Name nicht gespeichert" error={rename.error} />
          <Button
            label="Speichern"
            disabled={nickname === undefined}
            loading={rename.isPending}
            onPress={rename.run}
          />
        </>
      }
    >
      <TextField
        label="Name"
        placeholder={account.memberName}
        hint="Ohne Eingabe gilt der Name aus dem Bibliothekskonto."
        error={error?.issues[0]?.message}
        autoCapitalize="words"
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => rename.run()}
      />
    </Sheet>
  );
}
