import {useServices} from '@hooks/data';
import type {Editing} from '@utils/pattern/editing';
import {checkedOutline} from '@utils/pattern/outline';
import {settleTargets} from '@utils/pattern/targets';
import {useEffect, useMemo, useState} from 'react';

const PAUSE_MS = 300;

/** The whole pattern, checked. It catches up at a pause in typing, so that no key waits for it. */
export function useCheckedPattern(state: Editing, everySize: boolean) {
  const {clock} = useServices();
  const [shown, setShown] = useState(state);
  const stillTyping = state.typing !== null && state.typing.place === shown.typing?.place;
  if (shown !== state && !stillTyping) setShown(state);
  useEffect(() => clock.after(PAUSE_MS, () => setShown(state)), [clock, state]);

  const checked = useMemo(() => {
    const pattern = settleTargets(shown.pattern);
    return {pattern, ...checkedOutline(pattern, everySize)};
  }, [shown.pattern, everySize]);
  return {checked, checkedTyping: shown.typing};
}
