import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import type { Session } from '@/app/api/sessionStore';

import { createRequiredContext } from './createRequiredContext';
import { databaseFileMutex } from './databaseFileMutex';
import { type Account, openAccount } from './openAccount';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export { useAccount };

export function AccountProvider({ session, children }: PropsWithChildren<{ session: Session }>) {
  const services = useServices();
  const { transport, endSession } = useSession();
  const [account, setAccount] = useState<Account | Error>();

  useEffect(() => {
    const onUnauthorized = (code: string) =>
      endSession(session, code === 'account_deleted' ? 'deleted' : 'expired');
    const opening = databaseFileMutex
      .runExclusive(() => openAccount({ services, session, transport, onUnauthorized }))
      .catch(
        (cause: unknown) => new Error('The database of the account failed to open.', { cause }),
      );
    void opening.then(setAccount);

    return () =>
      void databaseFileMutex.runExclusive(async () => {
        const openedAccount = await opening;
        if (!(openedAccount instanceof Error)) await openedAccount.close();
      });
  }, [services, session, transport, endSession]);

  if (account instanceof Error) throw account;
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
