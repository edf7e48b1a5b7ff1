import {AppText, PillButton, type Action} from '@components/common';
import type {Tracker} from '@hooks/tracker/useTracker';
import type {TrackerLayout} from '@utils/trackerLayout';
import clsx from 'clsx';
import type {TFunction} from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Announcer} from './Announcer';
import {ButtonRow} from './ButtonRow';
import {nudgesOf} from './nudges';
import {RowDial} from './RowDial';
import {SidePill} from './SidePill';
import {stepActions, StepArea} from './StepArea';
import {StitchPanel} from './StitchPanel';
import {TOUCH} from './touch';
import {Zones} from './Zones';

const COUNTER_SHARE = 0.55;
const WIDEST_PANEL = 440;

function restingAction(
  t: TFunction,
  {mood, standing, togglePause, reopen, show}: Tracker,
): Action | undefined {
  if (mood === 'paused') return {label: t('tracker.resume'), icon: Play, onPress: togglePause};
  if (mood === 'finished') return {label: t('tracker.reopen'), onPress: reopen};
  if (standing.atEnd)
    return {label: t('tracker.finish.confirm'), icon: Check, onPress: () => show({kind: 'finish'})};
}

function VoiceLine({heard}: {heard: string}) {
  const {t} = useTranslation();
  return (
    <View className="bg-dye-200 px-4 py-1">
      <AppText
        variant="label"
        colour="onDye"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="text-center">
        {heard ? t('tracker.voice.heard', {words: heard}) : t('tracker.voice.listening')}
      </AppText>
    </View>
  );
}

/** The step and the counters, laid over the plus and minus zones. */
export function Workbench({tracker, layout}: {tracker: Tracker; layout: TrackerLayout}) {
  const {t} = useTranslation();
  const {standing, mood, switches, guide, voice, side} = tracker;
  const {beside, tall, roundButtons} = layout;
  const slim = layout.step === 'slim';
  const panelWidth = Math.min(WIDEST_PANEL, layout.width * (beside ? COUNTER_SHARE : 1) - 12);
  const nudges = nudgesOf(t, standing, tracker.reminders);
  const onlyReading = slim && standing.isProse && standing.rows === 0;
  const action =
    restingAction(t, tracker) ?? (onlyReading ? stepActions(t, tracker)[0] : undefined);
  const stepArea = <StepArea tracker={tracker} nudges={nudges} size={layout.step} />;
  const stepShare = !standing.leg.step.text
    ? 0.32
    : standing.isProse && !slim && !action
      ? 0.95
      : 0.62;
  const mirrored =
    guide.instructions.craft === 'knit' ? switches.knitsMirrored : switches.crochetsLeftHanded;

  return (
    <View
      className={clsx(
        'flex-1 flex-row overflow-hidden',
        mood === 'finished' ? 'bg-dye-100' : 'bg-page',
      )}>
      <View style={{width: `${(beside ? COUNTER_SHARE : 1) * 100}%`}}>
        {mood === 'counting' && (
          <Zones watchInput={tracker.live.watchInput} onInput={tracker.enter} />
        )}
        {voice.on && mood === 'counting' && layout.header && <VoiceLine heard={voice.heard} />}
        {!beside && (
          <View
            className={slim ? 'px-2 pt-1.5' : 'px-3 pt-3'}
            style={[TOUCH.between, {flex: stepShare}]}>
            {stepArea}
          </View>
        )}
        <View
          className={clsx('flex-1', roundButtons ? 'pb-3 pt-1' : 'pb-1.5', tall && 'gap-1')}
          style={TOUCH.between}>
          {side && layout.sidePill && (
            <SidePill side={side} mirrored={mirrored} onPress={tracker.turnSide} />
          )}
          <RowDial tracker={tracker} flat={!tall} side={layout.sidePill ? null : side} />
          {roundButtons && (
            <ButtonRow tracker={tracker} tall={tall} panelWidth={panelWidth} action={action} />
          )}
          {action && !roundButtons ? (
            <PillButton {...action} className="self-center" />
          ) : (
            mood !== 'finished' && (
              <StitchPanel
                tracker={tracker}
                width={panelWidth}
                maxHeight={tall ? 176 : 96}
                withNextStitch={layout.nextStitch}
              />
            )
          )}
        </View>
        <Announcer tracker={tracker} nudges={nudges} />
      </View>
      {beside && <View className="flex-1 p-3">{stepArea}</View>}
    </View>
  );
}
