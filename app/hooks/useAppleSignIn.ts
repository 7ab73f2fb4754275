import { useState } from 'react';

import { useServices } from '@/app/context/ServicesContext';
import { useSession } from '@/app/context/SessionContext';

import { useErrorMessages } from './useErrorMessages';

export function useAppleSignIn() {
  const { appleSignIn } = useServices();
  const { publicApi, startSession } = useSession();
  const { describeRequestError } = useErrorMessages();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const signIn = async () => {
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      const authorization = await appleSignIn?.authorize();
      if (authorization) await startSession(await publicApi.post('/auth/apple', authorization));
    } catch (error) {
      setErrorMessage(describeRequestError(error));
    }
    setIsPending(false);
  };

  return { isAvailable: appleSignIn !== null, isPending, errorMessage, signIn };
}
