import { type PropsWithChildren, useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { ApiClient, createTransport, type Transport } from '@/app/api/client';
import {
  deleteSession,
  getUserId,
  loadSession,
  saveSession,
  type Session,
} from '@/app/api/sessionStore';

import { createRequiredContext } from './createRequiredContext';
import { databaseFileMutex } from './databaseFileMutex';
import { getDatabaseFileName } from './openAccount';
import { useServices } from './ServicesContext';
import { type Setting, useClearAccountSettings, useSetting } from './SettingsContext';

/** Only `expired` keeps the account's database and settings, for its next sign-in. */
type SessionEndReason = 'signedOut' | 'deleted' | 'expired';

interface SessionState {
  session: Session | null;
  transport: Transport;
  /** The API without an access token. */
  publicApi: ApiClient;
  /** The e-mail address of the account whose session expired, until the next sign-in. */
  expiredEmail: string | null;
  wasAccountDeleted: boolean;
  startSession: (session: Session) => Promise<void>;
  /** Returns to Welcome. Does nothing if `session` has already ended or been replaced. */
  endSession: (session: Session, reason: SessionEndReason) => Promise<void>;
}

const EXPIRED_ACCOUNT: Setting<{ userId: string; email: string } | null> = {
  key: 'expiredAccount',
  defaultValue: null,
};

/** Stored, so that a removal which a quit interrupts is finished at the next start. */
const FILE_NAME_TO_REMOVE: Setting<string | null> = {
  key: 'databaseFileNameToRemove',
  defaultValue: null,
  scope: 'device',
};

const [SessionContext, useSession] = createRequiredContext<SessionState>('SessionContext');

export { useSession };

export function SessionProvider({ children }: PropsWithChildren) {
  const { apiUrl, fileCache, httpAdapter, secureStore, sqlite } = useServices();
  const transport = useMemo(() => createTransport(apiUrl, httpAdapter), [apiUrl, httpAdapter]);
  const clearAccountSettings = useClearAccountSettings();
  const [expiredAccount, setExpiredAccount] = useSetting(EXPIRED_ACCOUNT);
  const [fileNameToRemove, setFileNameToRemove] = useSetting(FILE_NAME_TO_REMOVE);
  const [wasAccountDeleted, setWasAccountDeleted] = useState(false);
  const [session, setSession] = useState<Session | null>();
  // Changes before `session` does, so that a late 401 cannot delete the tokens of a newer session.
  const activeSession = useRef<Session | null>(null);

  useEffect(() => {
    void loadSession(secureStore).then((storedSession) => {
      activeSession.current = storedSession;
      setSession(storedSession);
    });
  }, [secureStore]);

  // This runs after AccountProvider has unmounted, and so after it has queued the file's closing.
  useEffect(() => {
    if (session !== null || fileNameToRemove === null) return;
    void Promise.allSettled([
      clearAccountSettings(),
      fileCache.deleteDocuments(),
      // Rejects if an interrupted removal had already deleted the file.
      databaseFileMutex.runExclusive(() => sqlite.deleteFile(fileNameToRemove)),
    ]).then(() => setFileNameToRemove(null));
  }, [session, fileNameToRemove, clearAccountSettings, fileCache, sqlite, setFileNameToRemove]);

  const startSession = useCallback(
    async (newSession: Session) => {
      activeSession.current = newSession;
      if (expiredAccount && expiredAccount.userId !== getUserId(newSession)) {
        await clearAccountSettings();
      }
      await saveSession(secureStore, newSession);
      setExpiredAccount(null);
      setWasAccountDeleted(false);
      setSession(newSession);
    },
    [expiredAccount, clearAccountSettings, secureStore, setExpiredAccount],
  );

  const endSession = useCallback(
    async (endedSession: Session, reason: SessionEndReason) => {
      if (endedSession !== activeSession.current) return;
      await deleteSession(secureStore);
      // A new session may have started during the deletion.
      if (endedSession !== activeSession.current) return;
      activeSession.current = null;
      if (reason === 'expired') {
        setExpiredAccount({ userId: getUserId(endedSession), email: endedSession.email });
      } else {
        setFileNameToRemove(getDatabaseFileName(endedSession));
      }
      setWasAccountDeleted(reason === 'deleted');
      setSession(null);
    },
    [secureStore, setExpiredAccount, setFileNameToRemove],
  );

  const expiredEmail = expiredAccount?.email ?? null;
  const state = useMemo(
    () => ({
      session: session ?? null,
      transport,
      publicApi: new ApiClient(transport),
      expiredEmail,
      wasAccountDeleted,
      startSession,
      endSession,
    }),
    [session, transport, expiredEmail, wasAccountDeleted, startSession, endSession],
  );
  if (session === undefined) return null;
  return <SessionContext value={state}>{children}</SessionContext>;
}
