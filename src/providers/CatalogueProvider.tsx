import {createCatalogue, type Catalogue} from '@services/catalogue/catalogue';
import {createCatalogueCache} from '@storage/catalogue';
import {createContext, use, useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {useProvided} from './ServicesProvider';

const CatalogueContext = createContext<Catalogue | null>(null);

/** Keeps the catalogue fresh, and the current user's patterns on the phone. */
export function CatalogueProvider({children}: PropsWithChildren) {
  const {services, store, api, media} = useProvided();
  const [cache] = useState(() => createCatalogueCache(services.keyValues));
  const catalogue = useMemo(
    () => createCatalogue(services, cache, {store, api, media}),
    [services, cache, store, api, media],
  );
  useEffect(() => catalogue.start(), [catalogue]);
  return <CatalogueContext value={catalogue}>{children}</CatalogueContext>;
}

export function useCatalogue() {
  const catalogue = use(CatalogueContext);
  if (!catalogue) throw new Error('Catalogue hooks need a CatalogueProvider above them.');
  return catalogue;
}
