import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/app/components/ui/PasswordField';
import { TextField, type TextFieldProps } from '@/app/components/ui/TextField';

type FieldProps<Values extends FieldValues> = Omit<TextFieldProps<Values, Values>, 'label'>;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
