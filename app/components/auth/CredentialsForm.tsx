import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/app/api/errors';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Header } from '@/app/components/ui/Header';
import { Intro } from '@/app/components/ui/Intro';
import { PasswordField } from '@/app/components/ui/PasswordField';
import { Screen } from '@/app/components/ui/Screen';
import { TextField } from '@/app/components/ui/TextField';
import { useSession } from '@/app/context/SessionContext';
import { signInSchema, signUpSchema } from '@/app/domain/credentials';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';

export function CredentialsForm({ mode }: { mode: 'signIn' | 'signUp' }) {
  const { t } = useTranslation();
  const { publicApi, startSession } = useSession();
  const { describeRequestError } = useErrorMessages();
  const isSignUp = mode === 'signUp';
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async (credentials) => {
    try {
      const tokens = await publicApi.post(isSignUp ? '/auth/signup' : '/auth/signin', credentials);
      await startSession({ ...tokens, email: credentials.email });
    } catch (error) {
      const passwordError = error instanceof ApiError && error.fieldErrors.password?.[0];
      if (passwordError) setError('password', { message: passwordError });
      else setError('root', { message: describeRequestError(error) });
    }
  });

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t(`auth.${mode}.submit`)}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Intro title={t(`auth.${mode}.title`)} message={t(`auth.${mode}.message`)} />
      <Card>
        <TextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          hint={isSignUp ? t('auth.passwordHint') : undefined}
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorText message={formState.errors.root?.message} />
      </Card>
    </Screen>
  );
}
