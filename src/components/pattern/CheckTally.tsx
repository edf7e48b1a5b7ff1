import {AppText} from '@components/common';
import type {Tally} from '@utils/pattern/outline';
import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {VerdictMark} from './VerdictMark';

const LOOKS = [
  {verdict: 'agreed', fill: 'bg-successSoft', colour: 'success'},
  {verdict: 'disagreed', fill: 'bg-premiumSoft', colour: 'premium'},
  {verdict: 'unchecked', fill: 'bg-page', colour: 'muted'},
] as const;

/** How much of a pattern there is, and how much of it adds up. */
export function CheckTally({tally}: {tally: Tally}) {
  const {t} = useTranslation();
  const rows = tally.agreed + tally.disagreed + tally.unchecked;
  const extent = [
    t('patterns.tally.pieces', {count: Math.max(tally.pieces, 1)}),
    t('patterns.tally.steps', {count: tally.steps}),
    t('patterns.tally.rows', {count: rows}),
    tally.size && t('patterns.tally.size', {size: tally.size}),
  ];
  return (
    <View className="gap-2">
      <AppText variant="label" colour="muted">
        {extent.filter(Boolean).join(' · ')}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {LOOKS.map(look => {
          const {verdict} = look;
          const {fill, colour} = tally[verdict] > 0 ? look : LOOKS[2];
          return (
            <View
              key={verdict}
              accessible
              className={clsx('min-w-[26%] grow rounded-xl px-2.5 py-2', fill)}>
              <View className="flex-row items-center gap-1.5">
                <VerdictMark verdict={verdict} colour={colour} />
                <AppText variant="figure" colour={colour}>
                  {tally[verdict]}
                </AppText>
              </View>
              <AppText variant="caption" colour={colour} className="font-semibold">
                {t(`patterns.tally.${verdict}`)}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}
