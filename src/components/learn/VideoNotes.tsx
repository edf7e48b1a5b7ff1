import {AppText, Card, Section} from '@components/common';
import type {Player} from '@hooks/learn/usePlayer';
import {useTranslation} from 'react-i18next';
import {Sample} from './Sample';
import {WrittenRows} from './WrittenRows';

/** A tutorial's swatch, use and rows. A pattern's videos leave those to the pattern. */
export function VideoNotes({player, uri}: {player: Player; uri: string | undefined}) {
  const {t} = useTranslation();
  const {video, say, leftHanded} = player;
  if (video.patternId) return null;
  return (
    <>
      <Section title={t('learn.goodFor')}>
        {video.instructions ? (
          <Sample uri={uri} caption={say(video.summary)} mirrored={leftHanded} />
        ) : (
          <Card>
            <AppText>{say(video.summary)}</AppText>
          </Card>
        )}
      </Section>
      {video.instructions && (
        <Section title={t('learn.rows')}>
          <Card>
            <WrittenRows instructions={video.instructions} say={say} />
          </Card>
        </Section>
      )}
    </>
  );
}
