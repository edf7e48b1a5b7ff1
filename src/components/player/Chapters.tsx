import {AppText, PillButton, RowGroup, Section} from '@components/common';
import type {Player} from '@hooks/learn/usePlayer';
import {formatClock} from '@utils/dates';
import {indexAt, passesRowsOver} from '@utils/player/timeline';
import clsx from 'clsx';
import {createContext, use, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {usePlayState} from './usePlayState';

const AT_FIRST = 5;

/** Brings the picture back into view. */
export const ShowPictureContext = createContext(() => {});

/** The chapters round the current one, or on request all of them. */
export function Chapters({player: {video, playback, say}}: {player: Player}) {
  const {t} = useTranslation();
  const showPicture = use(ShowPictureContext);
  const {chapters} = video;
  const current = usePlayState(playback, ({time}) => indexAt(chapters, time));
  const [all, setAll] = useState(false);
  if (chapters.length === 0) return null;

  const first = all ? 0 : Math.max(0, Math.min(current - 1, chapters.length - AT_FIRST));
  return (
    <Section title={t('player.chapters')}>
      {passesRowsOver(video) && (
        <AppText variant="small" colour="muted">
          {t('player.onePass')}
        </AppText>
      )}
      <RowGroup>
        {chapters.slice(first, all ? undefined : first + AT_FIRST).map(({t: start, label}, at) => {
          const lit = first + at === current;
          return (
            <Pressable
              key={at}
              role="button"
              aria-current={lit}
              onPress={() => {
                playback.seek(start);
                showPicture();
              }}
              className={clsx(
                'min-h-12 flex-row items-center gap-3 px-4 py-2 active:opacity-60',
                lit ? 'bg-dye-100' : 'bg-surface',
              )}>
              <AppText className="flex-1">{say(label)}</AppText>
              <AppText variant="small" colour={lit ? 'dye' : 'muted'}>
                {formatClock(start)}
              </AppText>
            </Pressable>
          );
        })}
      </RowGroup>
      {chapters.length > AT_FIRST && (
        <PillButton
          tone="plain"
          label={
            all ? t('player.fewerChapters') : t('player.allChapters', {total: chapters.length})
          }
          onPress={() => setAll(!all)}
        />
      )}
    </Section>
  );
}
