import {
  failureCode,
  useApi,
  useOnline,
  useRecords,
  useSetting,
  useStore,
  type FailureCode,
} from '@hooks/data';
import type {CataloguePattern} from '@loopling/contract';
import {fetchPattern} from '@services/catalogue/keeper';
import {isCatalogueId, keptCards, keptPattern} from '@storage/keptPatterns';
import {useEffect, useState} from 'react';
import {useCard} from './useCards';
import {useLock} from './useLock';

/** Why a pattern's steps are not on screen. */
export type Absence = 'locked' | 'gone' | 'offline' | 'failed' | 'loading';

const newest = (one: CataloguePattern | null, other: CataloguePattern | null) =>
  !one || (other && other.updatedAt > one.updatedAt) ? other : one;

/** A catalogue pattern: the copy on this phone while that is current, or else the server's. */
export function useCataloguePattern(id: string) {
  const api = useApi();
  const online = useOnline();
  const inCatalogue = isCatalogueId(useStore(), id);
  const {isLocked, openLocked} = useLock();
  const [kept] = useSetting(keptPattern(id));
  const [cards] = useSetting(keptCards);
  const started = useRecords('project').some(({patternId}) => patternId === id);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const [tries, setTries] = useState(0);
  // Held here too, so that unsaving does not take the steps off the screen.
  const [held, hold] = useState(kept);
  if (newest(held, kept) !== held) hold(kept);

  const card = useCard('patterns', id) ?? held ?? cards.find(each => each.id === id);
  const forPremium = card !== undefined && isLocked(card);
  const wanted = inCatalogue && !forPremium && (!held || held.updatedAt !== card?.updatedAt);

  useEffect(() => {
    if (!wanted || !online) return;
    const controller = new AbortController();
    fetchPattern(api, id, controller.signal).then(hold, (error: unknown) => {
      if (!controller.signal.aborted) setFailure(failureCode(error));
    });
    return () => {
      controller.abort();
      setFailure(null);
    };
  }, [api, id, wanted, online, tries]);

  function absence(): Absence {
    if (!inCatalogue || failure === 'not_found') return 'gone';
    if (forPremium || failure === 'premium_needed') return 'locked';
    if (!online) return 'offline';
    return failure ? 'failed' : 'loading';
  }

  return {
    card,
    pattern: forPremium && !started ? null : held,
    absence: absence(),
    unlock: () => openLocked(id),
    retry: () => setTries(tries + 1),
  };
}
