import {AppText} from '@components/common';
import {StitchMark} from '@components/glossary';
import {
  keyOf,
  shortName,
  yarnLetter,
  type Chart,
  type ChartStitch,
  type Terms,
} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import {meaningOf} from '@utils/canvas/words';
import {colourName} from '@utils/canvas/yarns';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {NO_STITCH_COLOURS} from './board/ChartPart';
import {YarnDot} from './Palette';

interface Props {
  chart: Chart;
  terms: Terms;
}

function KeyLine({term, meaning, children}: {term: string; meaning?: string; children: ReactNode}) {
  return (
    <View accessible className="min-h-12 flex-row items-center gap-3 py-1">
      <View className="min-w-9 items-center">{children}</View>
      <View className="flex-1">
        <AppText variant="label">{term}</AppText>
        {meaning !== undefined && (
          <AppText variant="small" colour="muted">
            {meaning}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function StitchLine({stitch, chart, terms}: Props & {stitch: ChartStitch}) {
  const {t} = useTranslation();
  return (
    <KeyLine term={shortName(stitch.form, terms)} meaning={meaningOf(t, stitch, chart, terms)}>
      <View className="rounded border border-outline">
        <StitchMark form={stitch.form} size={32} />
      </View>
    </KeyLine>
  );
}

/** The symbols and yarns that a chart uses. */
export function ChartKey({chart, terms}: Props) {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const {stitches, yarns, hasGaps} = keyOf(chart);
  return (
    <View>
      {stitches.map(stitch => (
        <StitchLine key={stitch.code} stitch={stitch} chart={chart} terms={terms} />
      ))}
      {hasGaps && (
        <KeyLine term={t('canvas.key.noStitch')}>
          <View
            className="h-[34px] w-[34px] rounded border border-outline"
            style={{backgroundColor: NO_STITCH_COLOURS[scheme]}}
          />
        </KeyLine>
      )}
      {yarns.map(yarn => (
        <KeyLine
          key={yarn}
          term={t('canvas.yarn.name', {letter: yarnLetter(yarn)})}
          meaning={t(`canvas.yarn.colours.${colourName(chart.yarns[yarn]!)}`)}>
          <YarnDot colour={chart.yarns[yarn]!} size={32} />
        </KeyLine>
      ))}
    </View>
  );
}
