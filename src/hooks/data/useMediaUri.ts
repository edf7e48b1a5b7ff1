import type {Media} from '@services/media';
import {useEffect, useState} from 'react';
import {useMedia, useOnline} from './useServices';

/** A picture's local URI. One that failed is tried again when the connection returns. */
export function useMediaUri(key: string | null) {
  const media = useMedia();
  const online = useOnline();
  const [outcome, setOutcome] = useState<{media: Media; key: string; uri: string | null}>();

  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    const show = (uri: string | null) => wanted && setOutcome({media, key, uri});
    media.uri(key).then(show, () => show(null));
    return () => {
      wanted = false;
    };
  }, [media, key, online]);

  const isCurrent = outcome?.media === media && outcome.key === key;
  return {uri: isCurrent ? outcome.uri : null, failed: isCurrent && outcome.uri === null};
}
