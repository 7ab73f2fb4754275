import type { PropsWithChildren } from 'react';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { Header } from '@/app/components/ui/Header';
import { Intro } from '@/app/components/ui/Intro';
import { Screen } from '@/app/components/ui/Screen';

import { RequestErrorCard } from './RequestErrorCard';

interface AuthFormLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
  submitLabel: string;
  isSubmitting: boolean;
  /** Shown above the button, where the keyboard cannot hide it. */
  errorMessage: string | undefined;
  onSubmit: () => void;
}

/** The screen around the fields of a sign-in or password form. */
export function AuthFormLayout(props: AuthFormLayoutProps) {
  const { title, message, submitLabel, isSubmitting, errorMessage, onSubmit, children } = props;
  return (
    <Screen
      header={<Header />}
      footer={
        <>
          {errorMessage ? <RequestErrorCard message={errorMessage} /> : null}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      <Intro title={title} message={message} />
      <Card>{children}</Card>
    </Screen>
  );
}
