import {Banner, PillButton, type Action} from '@components/common';
import type {Tracker} from '@hooks/tracker/useTracker';
import clsx from 'clsx';
import type {TFunction} from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Nudge, type NudgeProps} from './Nudge';
import {StepCard} from './StepCard';
import {TOUCH} from './touch';

/** The ways on from a step that no tap can end. */
export function stepActions(t: TFunction, {standing, guide, mood, enter, show}: Tracker): Action[] {
  const {leg, length, closed, atEnd} = standing;
  if (mood !== 'counting' || atEnd || (length && !closed)) return [];
  const last = leg === guide.legs.at(-1);
  const label =
    leg.step.openEnded && leg.step.text
      ? 'tracker.step.longEnough'
      : last
        ? 'common.done'
        : 'tracker.step.pass';
  const done: Action = {
    label: t(label),
    icon: Check,
    tone: standing.isProse ? 'primary' : 'surface',
    onPress: () => enter({kind: 'done'}),
  };
  if (leg.step.text || leg.step.targetRows) return [done];
  return [
    {
      label: t('tracker.target.action'),
      icon: Flag,
      tone: 'surface',
      onPress: () => show({kind: 'target'}),
    },
    done,
  ];
}

interface Props extends ComponentProps<typeof StepCard> {
  nudges: NudgeProps[];
}

/** The step and what falls due in it. Reminders borrow the step's room, so the counter never moves. */
export function StepArea({tracker, size, nudges}: Props) {
  const {t} = useTranslation();
  const {offers, standing, show} = tracker;
  const offer = offers.lost ? 'otherPlace' : offers.newLines ? 'update' : null;
  const hasText = standing.leg.step.text !== '';
  const slim = size === 'slim';
  // On a small screen the line needs the room, and the round buttons or the menu have these.
  const crowded = slim || (size === 'plain' && hasText && standing.leg.step.openEnded);
  const actions = crowded ? [] : stepActions(t, tracker);
  const notices = (nudges.length > 0 || offer) && tracker.mood !== 'finished' && (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      className={clsx('grow-0', hasText && (slim ? 'max-h-[40%]' : 'max-h-[48%]'))}
      contentContainerClassName="gap-1.5">
      {offer && (
        <Banner
          kind="warning"
          message={t(`tracker.${offer}.notice`)}
          action={{label: t(`tracker.${offer}.review`), onPress: () => show({kind: offer})}}
        />
      )}
      {nudges.map((nudge, at) => (
        <Nudge key={at} {...nudge} slim={slim} />
      ))}
    </ScrollView>
  );
  return (
    <View className={clsx('flex-1', slim ? 'gap-1' : 'gap-2')} style={TOUCH.between}>
      {hasText && <StepCard tracker={tracker} size={size} />}
      {hasText && notices}
      {actions.length > 0 && (
        <View className="flex-row justify-center gap-2" style={TOUCH.between}>
          {actions.map(action => (
            <PillButton key={action.label} {...action} className="shrink" />
          ))}
        </View>
      )}
      {!hasText && notices}
    </View>
  );
}
