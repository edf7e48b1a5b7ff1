import type {Tracker} from '@hooks/tracker/useTracker';
import type {ExtraCounter} from '@loopling/contract';
import {checkableRows} from '@loopling/craft';
import Tally5 from 'lucide-react-native/icons/tally-5';
import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {EdgePanel} from './EdgePanel';
import {NextStitchLine, nextStitchLine} from './NextStitchLine';
import {Stepper} from './Stepper';

const Extra = memo(function Extra({
  counter: {id, name, value},
  live,
  enter,
}: {counter: ExtraCounter; live: boolean} & Pick<Tracker, 'enter'>) {
  const {t} = useTranslation();
  return (
    <Stepper
      name={name}
      value={value}
      plusLabel={t('tracker.extras.plus', {name})}
      minusLabel={t('tracker.extras.minus', {name})}
      canAdd={live}
      canTake={live}
      onStep={by => enter({kind: 'extra', counterId: id, by})}
    />
  );
});

interface Props {
  tracker: Tracker;
  width: number;
  /** Further counters scroll within this height. */
  maxHeight: number;
  withNextStitch: boolean;
}

export function StitchPanel({tracker, width, maxHeight, withNextStitch}: Props) {
  const {t} = useTranslation();
  const {standing, guide, enter, flip} = tracker;
  const {position, passes, length, closed, stitchTarget, leg} = standing;
  const live = tracker.mood === 'counting';
  const lastRepeat = (passes ?? Infinity) - (leg.step.targetRows ? 1 : 0);
  const words = nextStitchLine(t, standing, guide.instructions.terms);
  const onStitch = useCallback(
    (by: number) => enter({kind: by > 0 ? 'stitch' : 'stitchBack'}),
    [enter],
  );
  const onRepeat = useCallback(
    (by: number) => enter({kind: by > 0 ? 'repeat' : 'repeatBack'}),
    [enter],
  );
  const onToggle = useCallback(() => flip('stitchPanel'), [flip]);

  return (
    <EdgePanel
      label={t('tracker.stitch.panel')}
      icon={Tally5}
      open={tracker.switches.stitchPanel}
      onToggle={onToggle}
      width={width}>
      {withNextStitch && words !== '' && (
        <NextStitchLine
          words={words}
          checkable={live && checkableRows(guide, standing).length > 0}
          onShow={tracker.show}
        />
      )}
      <ScrollView style={{maxHeight}} scrollEnabled={tracker.extras.length > 0} persistentScrollbar>
        <View className="flex-row flex-wrap">
          <View className="absolute inset-y-4 left-1/2 w-px bg-dye-200" />
          <Stepper
            name={t('tracker.repeat.name')}
            value={closed && length && passes! > 1 ? passes! : position.repeat}
            target={passes === 1 ? null : passes}
            plusLabel={t('tracker.repeat.add')}
            minusLabel={t('tracker.repeat.take')}
            canAdd={live && position.repeat < lastRepeat}
            canTake={live && position.repeat > 0}
            onStep={onRepeat}
          />
          <Stepper
            strong
            name={t('tracker.stitch.name')}
            value={position.stitch}
            target={stitchTarget}
            plusLabel={t('tracker.stitch.add')}
            minusLabel={t('tracker.stitch.take')}
            canAdd={live && !closed}
            canTake={live}
            onStep={onStitch}
          />
          {tracker.extras.map(counter => (
            <Extra key={counter.id} counter={counter} live={live} enter={enter} />
          ))}
        </View>
      </ScrollView>
    </EdgePanel>
  );
}
