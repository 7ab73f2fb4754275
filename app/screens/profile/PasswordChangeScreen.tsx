import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/app/components/auth/AuthFields';
import { AuthFormLayout } from '@/app/components/auth/AuthFormLayout';
import { Button } from '@/app/components/ui/Button';
import { createResolver } from '@/app/components/ui/createResolver';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { PasswordField } from '@/app/components/ui/PasswordField';
import type { ScreenProps } from '@/app/constants/routes';
import { useAccount } from '@/app/context/AccountContext';
import { useShowToast } from '@/app/context/ToastContext';
import { passwordChangeSchema } from '@/app/domain/credentials';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useLanguage } from '@/app/hooks/useLanguage';
import { useRequestSubmit } from '@/app/hooks/useRequestSubmit';

export function PasswordChangeScreen({ navigation }: ScreenProps<'PasswordChange'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { api, email } = useAccount();
  const showToast = useShowToast();
  const form = useForm({
    resolver: createResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const discardPrompt = useDiscardPrompt(isDirty, isSubmitSuccessful);

  const submitForm = useRequestSubmit(form, async (values) => {
    await api.post('/auth/password/change', { ...values, language });
    showToast({ message: t('auth.passwordSaved'), tone: 'success' });
  });

  return (
    <AuthFormLayout
      title={t('profile.password.change')}
      message={t('profile.password.message')}
      submitLabel={t('auth.savePassword')}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('profile.password.current')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <Button
        variant="plain"
        size="compact"
        className="-mb-1.5"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email })}
      />
      <DiscardSheet prompt={discardPrompt} />
    </AuthFormLayout>
  );
}
