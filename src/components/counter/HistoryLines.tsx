import {AppText} from '@components/common';
import type {Tracker} from '@hooks/tracker/useTracker';
import {retraced, whereabouts} from '@loopling/craft';
import {agoWords, legTitle, rowWords} from '@utils/trackerWords';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useEverySecond} from './useEverySecond';

/** The latest moves with their times, to answer "did I just tap?". */
export function HistoryLines({
  tracker: {project, standing, guide, now},
  most,
}: {
  tracker: Tracker;
  most?: number;
}) {
  const {t} = useTranslation();
  const seconds = useEverySecond(() => Math.floor(now() / 1000));
  const moves = retraced(standing.position, project.history?.slice(0, most) ?? []);
  const clamp = most === undefined ? {} : {numberOfLines: 1, maxFontSizeMultiplier: 1.2};
  if (moves.length === 0) {
    return (
      <AppText variant="small" colour="muted" {...clamp}>
        {t('tracker.history.empty')}
      </AppText>
    );
  }
  return moves.map(({at, did, before, after}, index) => {
    const there = whereabouts(guide, after);
    const look =
      index === 0 ? ({variant: 'label'} as const) : ({variant: 'small', colour: 'muted'} as const);
    return (
      <View key={index} className="flex-row gap-2">
        <AppText {...look} {...clamp} className="flex-1">
          {t(`tracker.history.did.${did}`, {
            before: rowWords(t, whereabouts(guide, before).name),
            after: rowWords(t, there.name),
            leg: legTitle(t, there.leg),
            stitch: after.stitch,
          })}
        </AppText>
        <AppText {...look} {...clamp}>
          {agoWords(t, at, seconds)}
        </AppText>
      </View>
    );
  });
}
