import {useAttempt} from '@hooks/common';
import {useSetting} from '@hooks/data';
import {counterSwitches, type CounterSwitches} from '@storage/projects';
import {useCallback} from 'react';

export function useSwitches() {
  const attempt = useAttempt();
  const [switches, setSwitches] = useSetting(counterSwitches);
  const flip = useCallback(
    (name: keyof CounterSwitches) =>
      attempt(() => setSwitches({...switches, [name]: !switches[name]})),
    [attempt, switches, setSwitches],
  );
  return {switches, flip};
}
