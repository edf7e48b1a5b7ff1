import {useOnline} from '@hooks/data';
import type {Billing, Plan} from '@services/premium/billing';
import {useEffect, useState} from 'react';

type Offer = {state: 'loading' | 'failed' | 'unavailable'} | {state: 'ready'; plans: Plan[]};

/** The store's plans, asked for again on `reload` and on reconnecting. */
export function usePlans(billing: Billing | null) {
  const online = useOnline();
  const [offer, setOffer] = useState<Offer>({state: billing ? 'loading' : 'unavailable'});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let current = true;
    void billing
      ?.getPlans()
      .then<Offer, Offer>(
        plans => (plans.length > 0 ? {state: 'ready', plans} : {state: 'unavailable'}),
        () => ({state: 'failed'}),
      )
      .then(found => current && setOffer(found));
    return () => {
      current = false;
    };
  }, [billing, online, tries]);

  function reload() {
    setOffer({state: 'loading'});
    setTries(tries + 1);
  }

  return {offer, reload};
}
