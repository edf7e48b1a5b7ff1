import {useMedia, useOnline} from '@hooks/data';
import {useEffect, useState} from 'react';

const AT_ONCE = 6;

/** Local URIs by media key, as they arrive. Asking for a picture keeps it for use offline. */
export function usePictures(keys: readonly string[]): Readonly<Record<string, string | undefined>> {
  const media = useMedia();
  const online = useOnline();
  const [uris, setUris] = useState({});
  const wanted = keys.join();

  useEffect(() => {
    const waiting = wanted.split(',').filter(Boolean);
    const find = async (key: string) => [key, await media.uri(key).catch(() => undefined)];
    void (async () => {
      while (waiting.length > 0) {
        const found = await Promise.all(waiting.splice(0, AT_ONCE).map(find));
        setUris(known => ({...known, ...Object.fromEntries(found)}));
      }
    })();
    return () => void waiting.splice(0);
  }, [media, wanted, online]);

  return uris;
}
