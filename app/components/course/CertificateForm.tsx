import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '@/app/api/errors';
import { Card } from '@/app/components/ui/Card';
import { createResolver } from '@/app/components/ui/createResolver';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Header } from '@/app/components/ui/Header';
import { OnlineButton } from '@/app/components/ui/OnlineButton';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { TextField } from '@/app/components/ui/TextField';
import { useAccount } from '@/app/context/AccountContext';
import { certificateRecipientSchema, type Enrollment } from '@/app/domain/course';
import { useSendCertificate } from '@/app/hooks/useCertificate';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';

export function CertificateForm({ enrollment }: { enrollment: Enrollment }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { describeRequestError } = useErrorMessages();
  // Fixed on mount, so that retrying a request whose response was lost uses up no resend.
  const [mode] = useState<'resend' | 'request'>(
    enrollment.certificateRequestedAt ? 'resend' : 'request',
  );
  const { sendCertificate, isPending, isSuccess } = useSendCertificate(mode === 'resend');
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: createResolver(certificateRecipientSchema),
    defaultValues: {
      name: enrollment.certificateName ?? '',
      email: enrollment.certificateEmail ?? account.email,
    },
  });
  const discardPrompt = useDiscardPrompt(formState.isDirty, isSuccess);

  const showError = (error: Error) => {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    if (fieldErrors.name) setError('name', { message: fieldErrors.name[0] });
    else if (fieldErrors.email) setError('email', { message: 'email' });
    else if (error instanceof NetworkError)
      setError('root', { message: t('store.connectToContinue') });
    else setError('root', { message: describeRequestError(error) });
  };
  const submitForm = handleSubmit((recipient) =>
    sendCertificate(recipient, { onError: showError }),
  );

  return (
    <Screen
      header={<Header dismissal="close" title={t(`course.form.${mode}.title`)} />}
      footer={
        <OnlineButton label={t('course.form.submit')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <Card className="gap-4">
        <ErrorText message={formState.errors.root?.message} />
        <Text tone="secondary">{t(`course.form.${mode}.message`)}</Text>
        <TextField
          control={control}
          name="name"
          label={t('course.form.name')}
          hint={t('course.form.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <TextField
          control={control}
          name="email"
          label={t('course.form.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <DiscardSheet prompt={discardPrompt} />
    </Screen>
  );
}
