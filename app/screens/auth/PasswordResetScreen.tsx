import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/app/components/auth/AuthFields';
import { AuthFormLayout } from '@/app/components/auth/AuthFormLayout';
import { createResolver } from '@/app/components/ui/createResolver';
import type { ScreenProps } from '@/app/constants/routes';
import { useSession } from '@/app/context/SessionContext';
import { passwordResetSchema } from '@/app/domain/credentials';
import { useLanguage } from '@/app/hooks/useLanguage';
import { useRequestSubmit } from '@/app/hooks/useRequestSubmit';

export function PasswordResetScreen({ navigation, route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { session, publicApi } = useSession();
  const form = useForm({
    resolver: createResolver(passwordResetSchema),
    defaultValues: { email: route.params.email },
  });

  const submitForm = useRequestSubmit(form, async ({ email }) => {
    await publicApi.post('/auth/password/reset', { email, language });
    navigation.navigate('PasswordCode', { email });
  });

  return (
    <AuthFormLayout
      title={t('auth.reset.title')}
      message={t('auth.reset.message')}
      submitLabel={t('auth.reset.submit')}
      isSubmitting={form.formState.isSubmitting}
      errorMessage={form.formState.errors.root?.message}
      onSubmit={submitForm}
    >
      <EmailField
        control={form.control}
        name="email"
        // Confirming the code signs in, which must not switch a signed-in device to another account.
        readOnly={session !== null}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </AuthFormLayout>
  );
}
