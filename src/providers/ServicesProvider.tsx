import {createAccounts, type Accounts} from '@services/account/accounts';
import type {Services} from '@services/services';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

type Provided = ReturnType<Accounts['current']> & {services: Services; accounts: Accounts};

const ServicesContext = createContext<Provided | null>(null);

/** Opens storage, keeps sync running, and gives the app whatever belongs to the current user. */
export function ServicesProvider({services, children}: PropsWithChildren<{services: Services}>) {
  const [accounts] = useState(() => createAccounts(services));
  useEffect(() => accounts.start(), [accounts]);
  const current = useSyncExternalStore(accounts.subscribe, accounts.current);
  const provided = useMemo(() => ({...current, services, accounts}), [current, services, accounts]);
  return <ServicesContext value={provided}>{children}</ServicesContext>;
}

export function useProvided() {
  const provided = useContext(ServicesContext);
  if (!provided) throw new Error('Data hooks need a ServicesProvider above them.');
  return provided;
}
