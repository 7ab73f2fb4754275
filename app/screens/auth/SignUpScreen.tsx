import { CredentialsForm } from '@/app/components/auth/CredentialsForm';

export function SignUpScreen() {
  return <CredentialsForm mode="signUp" />;
}
