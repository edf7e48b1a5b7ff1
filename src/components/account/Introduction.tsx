import {AppText, Mascot} from '@components/common';
import {useTheme} from '@styles/ThemeContext';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';

const KNIT_STITCH =
  'M5 -22Q6 -11 13 -3M27 -22Q26 -11 19 -3M5 2Q6 13 13 21M27 2Q26 13 19 21M5 26Q6 37 13 45M27 26Q26 37 19 45';

/** The app's name and character, on a swatch of stockinette. */
export function Introduction() {
  const {t} = useTranslation();
  const theme = useTheme();
  const {height} = useWindowDimensions();
  return (
    <View className="grow overflow-hidden rounded-3xl bg-dye-100">
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id="stockinette" width={32} height={24} patternUnits="userSpaceOnUse">
            <Path
              d={KNIT_STITCH}
              fill="none"
              stroke={theme.dye[200]}
              strokeWidth={7}
              strokeLinecap="round"
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#stockinette)" opacity={0.4} />
      </Svg>
      <View className="grow items-center justify-center gap-1 p-4">
        <Mascot mood="happy" size={height < 700 ? 72 : 168} />
        <AppText role="heading" variant="display" colour="onDye" maxFontSizeMultiplier={1.4}>
          {t('common.appName')}
        </AppText>
        <AppText colour="onDye" className="max-w-64 text-center">
          {t('account.welcome.tagline')}
        </AppText>
      </View>
    </View>
  );
}
