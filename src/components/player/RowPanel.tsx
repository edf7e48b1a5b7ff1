import {AppText, Card} from '@components/common';
import {FabricPicture} from '@components/fabric';
import type {Player} from '@hooks/learn/usePlayer';
import {readSteps, type Instructions, type Span} from '@loopling/craft';
import type {Wording} from '@utils/learn/wording';
import {beatAt, countOf, indexAt, lineAt, workUpTo, type FilmedLine} from '@utils/player/timeline';
import {capitalised} from '@utils/trackerWords';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import {usePlayState} from './usePlayState';

const PICTURE = 88;

function LitLine({text, span, say}: {text: string; span: Span | undefined; say: Wording}) {
  const shown = say(text);
  // Other terms have other lengths, so the span is measured again in them.
  const [start, end] = [span?.start ?? 0, span?.end ?? 0].map(at => say(text.slice(0, at)).length);
  return (
    <AppText>
      {shown.slice(0, start)}
      <Text testID="lit-stitch" className="rounded bg-dye-300 text-dye-950">
        {shown.slice(start, end)}
      </Text>
      {shown.slice(end)}
    </AppText>
  );
}

interface PieceProps {
  player: Player;
  instructions: Instructions;
  line: FilmedLine;
}

function PieceSoFar({player, instructions, line}: PieceProps) {
  const {t} = useTranslation();
  const readings = useMemo(() => readSteps(instructions), [instructions]);
  const work = useMemo(
    () => workUpTo(instructions, readings, line),
    [instructions, readings, line],
  );
  return (
    <FabricPicture
      work={work}
      craft={instructions.craft}
      colours={player.video.colours}
      width={PICTURE}
      height={PICTURE}
      mirrored={player.leftHanded}
      standing
      label={t('player.soFar')}
    />
  );
}

/** The line that is being worked, with its stitch lit and counted. */
export function RowPanel({player}: {player: Player}) {
  const {t} = useTranslation();
  const {video, playback, say} = player;
  const line = usePlayState(playback, ({time}) => lineAt(video, time));
  const beat = usePlayState(playback, ({time}) => beatAt(video, time));
  // The video's first frame does not wait for the pattern to be read.
  const instructions = useDeferredValue(video.instructions, null);
  if (!line) return null;

  const count = beat && countOf(line, beat);
  const [size] = video.instructions?.sizes ?? [];
  return (
    <Card>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="caption" colour="muted">
            {say(video.chapters[indexAt(video.chapters, line.t)]?.label ?? '')}
            {size && ` · ${t('player.size', {size})}`}
          </AppText>
          <AppText variant="title">
            {count ? t('player.stitchOf', count) : capitalised(say(beat?.name ?? ''))}
          </AppText>
          <LitLine text={line.text} span={beat?.span} say={say} />
        </View>
        <View className="h-24 w-24 items-center justify-center rounded-xl bg-line/60">
          {instructions && <PieceSoFar player={player} instructions={instructions} line={line} />}
        </View>
      </View>
      {beat?.shownAs && (
        <AppText variant="small" colour="muted">
          {t('player.shownAs', {shown: say(beat.shownAs)})}
        </AppText>
      )}
    </Card>
  );
}
