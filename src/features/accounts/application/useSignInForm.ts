import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAsyncAction } from '../../../core/useAsyncAction';
import { DUPLICATE_CARD_MESSAGE, isCardStored, type Account } from '../domain/account';
import { signInFormSchema, type SignInForm } from '../domain/signInForm';
import { useAccounts, useAccountServices } from './AccountsContext';

export type SignInFormState = ReturnType<typeof useSignInForm>;

/** Adds a card, or replaces the password of `storedAccount`. Invalid input sends no request. */
export function useSignInForm(storedAccount: Account | undefined, onSignedIn: () => void) {
  const { manager, view } = useAccountServices();
  const otherAccounts = useAccounts().filter(({ id }) => id !== storedAccount?.id);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { cardNumber: storedAccount?.cardNumber ?? '', password: '', nickname: '' },
    resolver: zodResolver(
      signInFormSchema.refine(({ cardNumber }) => !isCardStored(otherAccounts, cardNumber), {
        path: ['cardNumber'],
        error: DUPLICATE_CARD_MESSAGE,
      }),
    ),
    mode: 'onTouched',
  });

  async function signIn(form: SignInForm): Promise<void> {
    if (storedAccount) {
      await manager.replacePassword(storedAccount, form.password);
    } else {
      const account = await manager.addAccount(form);
      view.setState({ selectedId: account.id, section: 'loans' });
    }
    onSignedIn();
  }

  return { control, setFocus, submission: useAsyncAction(() => handleSubmit(signIn)()) };
}
