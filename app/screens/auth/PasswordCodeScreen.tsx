import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/app/components/auth/AuthFields';
import { AuthFormLayout } from '@/app/components/auth/AuthFormLayout';
import { Button } from '@/app/components/ui/Button';
import { createResolver } from '@/app/components/ui/createResolver';
import { TextField } from '@/app/components/ui/TextField';
import type { ScreenProps } from '@/app/constants/routes';
import { useSession } from '@/app/context/SessionContext';
import { useShowToast } from '@/app/context/ToastContext';
import { passwordCodeSchema } from '@/app/domain/credentials';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';
import { useLanguage } from '@/app/hooks/useLanguage';
import { useRequestSubmit } from '@/app/hooks/useRequestSubmit';

export function PasswordCodeScreen({ route }: ScreenProps<'PasswordCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { publicApi, startSession } = useSession();
  const { describeRequestError } = useErrorMessages();
  const showToast = useShowToast();
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    resolver: createResolver(passwordCodeSchema),
    defaultValues: { code: '', password: '' },
  });

  const submitForm = useRequestSubmit(form, async (values) => {
    const tokens = await publicApi.post('/auth/password/confirm', { ...values, email, language });
    await startSession({ ...tokens, email });
    showToast({ message: t('auth.passwordSaved'), tone: 'success' });
  });

  const resendCode = async () => {
    setIsResending(true);
    form.clearErrors();
    try {
      await publicApi.post('/auth/password/reset', { email, language });
      form.resetField('code');
      showToast({ message: t('auth.code.resent'), tone: 'success' });
    } catch (error) {
      form.setError('root', { message: describeRequestError(error) });
    }
    setIsResending(false);
  };

  return (
    <AuthFormLayout
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
      submitLabel={t('auth.savePassword')}
      isSubmitting={form.formState.isSubmitting}
      errorMessage={form.formState.errors.root?.message}
      onSubmit={submitForm}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      <Button
        variant="plain"
        size="compact"
        className="-mb-1.5"
        label={t('auth.code.resend')}
        isLoading={isResending}
        onPress={resendCode}
      />
    </AuthFormLayout>
  );
}
