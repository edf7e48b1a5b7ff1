import type {Dye} from '@constants/dyes';
import {useAttempt} from '@hooks/common';
import {useSetting} from '@hooks/data';
import {APPEARANCES, appearanceSetting, dyeSetting, seasonalSetting} from '@storage/appearance';

export function useLook() {
  const attempt = useAttempt();
  const [dye, setDye] = useSetting(dyeSetting);
  const [appearance, setAppearance] = useSetting(appearanceSetting);
  const [seasonal, setSeasonal] = useSetting(seasonalSetting);
  return {
    dye,
    appearance,
    appearances: APPEARANCES,
    seasonal,
    onDye: (next: Dye) => attempt(() => setDye(next)),
    onAppearance: (next: typeof appearance) => attempt(() => setAppearance(next)),
    onSeasonal: (next: boolean) => attempt(() => setSeasonal(next)),
  };
}
