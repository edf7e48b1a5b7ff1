import {AppText, HeaderButton} from '@components/common';
import type {Standing, Terms} from '@loopling/craft';
import {nextStitchWords} from '@utils/trackerWords';
import type {TFunction} from 'i18next';
import Help from 'lucide-react-native/icons/circle-question-mark';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** "14 of 24: increase". Empty where the row cannot be followed. */
export function nextStitchLine(
  t: TFunction,
  {next, position, stitchTarget: target, name}: Standing,
  terms: Terms,
) {
  const words = next ? nextStitchWords(t, next, terms) : '';
  const number = position.stitch + 1;
  if (!words) return target && number > target ? t(`tracker.next.complete.${name.unit}`) : '';
  if (!next?.stitch)
    return t(position.stitch > 0 ? 'tracker.next.last' : 'tracker.next.unnumbered', {words});
  return target && number <= target
    ? t('tracker.next.numbered', {number, target, words})
    : t('tracker.next.unnumbered', {words});
}

const HelpButton = memo(function HelpButton({onShow}: Pick<Props, 'onShow'>) {
  const {t} = useTranslation();
  return (
    <HeaderButton
      icon={Help}
      iconSize={20}
      label={t('tracker.wrongCount.action')}
      onPress={() => onShow({kind: 'wrongCount'})}
    />
  );
});

interface Props {
  words: string;
  checkable: boolean;
  onShow(dialog: {kind: 'wrongCount'}): void;
}

export function NextStitchLine({words, checkable, onShow}: Props) {
  return (
    <View className="min-h-11 flex-row items-center pl-4">
      <AppText variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.3} className="flex-1">
        {words}
      </AppText>
      {checkable && <HelpButton onShow={onShow} />}
    </View>
  );
}
