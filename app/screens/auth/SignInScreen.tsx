import { CredentialsForm } from '@/app/components/auth/CredentialsForm';

export function SignInScreen() {
  return <CredentialsForm mode="signIn" />;
}
