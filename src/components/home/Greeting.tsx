import {AppText, Mascot} from '@components/common';
import type {partOfDay, Season} from '@utils/seasons';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SeasonalDrift} from './SeasonalDrift';

interface Props {
  time: ReturnType<typeof partOfDay>;
  season: Season | null;
  underWay: boolean;
}

export function Greeting({time, season, underWay}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3 overflow-hidden rounded-2xl bg-dye-200 py-3 pl-5 pr-3">
      {season && <SeasonalDrift season={season} />}
      <View className="flex-1 gap-1">
        <AppText variant="figure" colour="onDye" maxFontSizeMultiplier={1.3}>
          {t(`home.greeting.${time}`)}
        </AppText>
        <AppText variant="small" colour="onDye">
          {t(underWay ? 'home.carryOn' : 'home.begin')}
        </AppText>
      </View>
      <Mascot mood="happy" size={92} />
    </View>
  );
}
