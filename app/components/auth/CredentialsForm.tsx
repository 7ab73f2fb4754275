import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { createResolver } from '@/app/components/ui/createResolver';
import { PasswordField } from '@/app/components/ui/PasswordField';
import { Text } from '@/app/components/ui/Text';
import { useSession } from '@/app/context/SessionContext';
import { signInSchema, signUpSchema } from '@/app/domain/credentials';
import { useRequestSubmit } from '@/app/hooks/useRequestSubmit';

import { EmailField } from './AuthFields';
import { AuthFormLayout } from './AuthFormLayout';
import { LegalLinks } from './LegalLinks';

export function CredentialsForm({ mode }: { mode: 'signIn' | 'signUp' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { publicApi, expiredEmail, startSession } = useSession();
  const isSignUp = mode === 'signUp';
  const form = useForm({
    resolver: createResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: isSignUp ? '' : (expiredEmail ?? ''), password: '' },
  });

  const submitForm = useRequestSubmit(form, async (credentials) => {
    const tokens = await publicApi.post(isSignUp ? '/auth/signup' : '/auth/signin', credentials);
    await startSession({ ...tokens, email: credentials.email });
  });

  return (
    <AuthFormLayout
      title={t(`auth.${mode}.title`)}
      message={t(`auth.${mode}.message`)}
      submitLabel={t(`auth.${mode}.submit`)}
      isSubmitting={form.formState.isSubmitting}
      errorMessage={form.formState.errors.root?.message}
      onSubmit={submitForm}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={isSignUp ? t('auth.passwordHint') : undefined}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {isSignUp ? (
        <>
          <Text variant="caption" tone="secondary" className="-mb-1 mt-2 text-center">
            {t('auth.agreement')}
          </Text>
          <LegalLinks />
        </>
      ) : (
        <Button
          variant="plain"
          size="compact"
          className="-mb-1.5"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        />
      )}
    </AuthFormLayout>
  );
}
