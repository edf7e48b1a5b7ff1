import {useDataWarnings} from '@hooks/account/useDataWarnings';
import {useRecords, useServices, useSetting} from '@hooks/data';
import {seasonalSetting} from '@storage/appearance';
import {partOfDay, seasonOf} from '@utils/seasons';
import {useReducedMotion} from 'react-native-reanimated';

const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();

export function useHome() {
  const now = new Date(useServices().clock.now());
  const [seasonal] = useSetting(seasonalSetting);
  const reducedMotion = useReducedMotion();
  const projects = useRecords('project');

  return {
    warnings: useDataWarnings(),
    greeting: {
      time: partOfDay(now),
      season: seasonal && !reducedMotion ? seasonOf(now, timeZone) : null,
      underWay: projects.some(project => project.state !== 'finished'),
    } as const,
  };
}
