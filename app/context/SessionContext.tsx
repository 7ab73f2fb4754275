import { type PropsWithChildren, useCallback, useEffect, useMemo, useState } from 'react';

import { ApiClient, createTransport, type Transport } from '@/app/api/client';
import { deleteSession, loadSession, saveSession, type Session } from '@/app/api/sessionStore';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

interface SessionState {
  session: Session | null;
  transport: Transport;
  /** The API without an access token. */
  publicApi: ApiClient;
  startSession: (session: Session) => Promise<void>;
  /** Returns to Welcome. The account's database and queue stay on the device. */
  endSession: () => Promise<void>;
}

const [SessionContext, useSession] = createRequiredContext<SessionState>('SessionContext');

export { useSession };

export function SessionProvider({ children }: PropsWithChildren) {
  const { apiUrl, httpAdapter, secureStore } = useServices();
  const [session, setSession] = useState<Session | null>();
  const transport = useMemo(() => createTransport(apiUrl, httpAdapter), [apiUrl, httpAdapter]);

  useEffect(() => {
    void loadSession(secureStore).then(setSession);
  }, [secureStore]);

  const startSession = useCallback(
    async (newSession: Session) => {
      await saveSession(secureStore, newSession);
      setSession(newSession);
    },
    [secureStore],
  );

  const endSession = useCallback(async () => {
    await deleteSession(secureStore);
    setSession(null);
  }, [secureStore]);

  const state = useMemo(
    () =>
      session === undefined
        ? null
        : { session, transport, publicApi: new ApiClient(transport), startSession, endSession },
    [session, transport, startSession, endSession],
  );
  return state && <SessionContext value={state}>{children}</SessionContext>;
}
