import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import type { Session } from '@/app/api/sessionStore';

import { createRequiredContext } from './createRequiredContext';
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
    const opening = openAccount({ services, session, transport, onUnauthorized: endSession });
    opening.then(setAccount, (cause: unknown) =>
      setAccount(new Error('The database of the account failed to open.', { cause })),
    );
    return () => void opening.then((openedAccount) => openedAccount.close());
  }, [services, session, transport, endSession]);

  if (account instanceof Error) throw account;
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
