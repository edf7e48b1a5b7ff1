import {AppText, Mascot, PillButton, type Action} from '@components/common';
import {ENOUGH_WATCHED} from '@utils/learn/courses';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface Props {
  fraction: number;
  enough: boolean;
  onComplete(): void;
  /** The way on, once the lesson is complete. */
  onward: Action | null;
}

export function LessonEnd({fraction, enough, onComplete, onward}: Props) {
  const {t} = useTranslation();
  const complete = {label: t('learn.markComplete'), disabled: !enough, onPress: onComplete};
  return (
    <View className="flex-row items-center gap-2">
      {onward && <Mascot mood="proud" size={44} />}
      <View className="flex-1">
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {onward ? t('learn.wellDone') : t('learn.watched', {percent: Math.floor(fraction * 100)})}
        </AppText>
        {!enough && !onward && (
          <AppText variant="caption" colour="muted" maxFontSizeMultiplier={1.4}>
            {t('learn.needed', {percent: ENOUGH_WATCHED * 100})}
          </AppText>
        )}
      </View>
      <PillButton className="max-w-[62%]" {...(onward ?? complete)} />
    </View>
  );
}
