import {createReceipts} from '@services/premium/receipts';
import {useEffect} from 'react';
import {useProvided} from './ServicesProvider';

/** Tells the server of purchases that it has missed, each time the app opens or reconnects. */
export function ReceiptRetries() {
  const {services, store, api} = useProvided();
  useEffect(() => {
    const {network, appState, billing} = services;
    const retry = () => void (network.isOnline() && createReceipts(store, api).catchUp(billing));
    const stops = [
      network.subscribe(retry),
      appState.subscribe(inForeground => inForeground && retry()),
    ];
    retry();
    return () => stops.forEach(stop => stop());
  }, [services, store, api]);
  return null;
}
