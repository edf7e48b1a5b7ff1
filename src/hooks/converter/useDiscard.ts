import {useAttempt} from '@hooks/common';
import {useConversions} from '@providers/ConversionsProvider';
import type {Conversion} from '@storage/conversions';
import {useState} from 'react';

/** Drops a conversion, and asks first where it has cost a use. */
export function useDiscard(afterwards?: () => void) {
  const conversions = useConversions();
  const attempt = useAttempt();
  const [askedId, setAskedId] = useState<string | null>(null);

  const discard = (id: string) =>
    attempt(() => {
      setAskedId(null);
      conversions.discard(id);
      afterwards?.();
    });

  return {
    request: ({id, stage}: Conversion) => (stage === 'review' ? setAskedId(id) : discard(id)),
    question:
      askedId === null
        ? null
        : {onClose: () => setAskedId(null), onDiscard: () => discard(askedId)},
  };
}
