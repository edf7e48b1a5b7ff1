import {createConversions, type Conversions} from '@services/converter/conversions';
import {createContext, use, useEffect, useMemo, type PropsWithChildren} from 'react';
import {useProvided} from './ServicesProvider';

const ConversionsContext = createContext<Conversions | null>(null);

/** Keeps the current user's conversions going. */
export function ConversionsProvider({children}: PropsWithChildren) {
  const {services, store, api, media} = useProvided();
  const conversions = useMemo(
    () => createConversions(services, store, services.converter(api), media),
    [services, store, api, media],
  );
  useEffect(() => conversions.start(), [conversions]);
  return <ConversionsContext value={conversions}>{children}</ConversionsContext>;
}

export function useConversions() {
  const conversions = use(ConversionsContext);
  if (!conversions) throw new Error('Converter hooks need a ConversionsProvider above them.');
  return conversions;
}
