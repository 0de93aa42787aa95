import { useState, type ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';

import { TextField } from '../../../components/forms/TextField';
import type { SignInFormState } from '../../../features/accounts/application/useSignInForm';
import type { SignInForm } from '../../../features/accounts/domain/signInForm';
import { useLibrary } from '../../../features/library/application/LibraryContext';
import { useColors } from '../../../theme/useColors';

type FormFieldProps = ComponentProps<typeof TextField> & {
  control: Control<SignInForm>;
  name: keyof SignInForm;
};

function FormField({ control, name, ...textFieldProps }: FormFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function SignInFields({ form, isNewCard }: { form: SignInFormState; isNewCard: boolean }) {
  const { control, setFocus, submission } = form;
  const colors = useColors();
  const passwordHint = useLibrary()?.passwordHint ?? undefined;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <>
      <FormField
        control={control}
        name="cardNumber"
        label="Ausweisnummer"
        placeholder="Steht auf Ihrem Ausweis"
        editable={isNewCard}
        {...(!isNewCard && { style: { backgroundColor: colors.surfaceVariant } })}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Passwort"
        hint={passwordHint}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={() => submission.run()}
        trailingAction={{
          icon: isPasswordVisible ? 'eye-off-outline' : 'eye-outline',
          accessibilityLabel: isPasswordVisible ? 'Eingabe verbergen' : 'Eingabe anzeigen',
          onPress: () => setIsPasswordVisible(!isPasswordVisible),
        }}
      />
      {isNewCard && (
        <FormField
          control={control}
          name="nickname"
          label="Name (optional)"
          placeholder="z. B. Jonas"
          autoComplete="off"
          autoCapitalize="words"
          returnKeyType="go"
          onSubmitEditing={() => submission.run()}
        />
      )}
    </>
  );
}
