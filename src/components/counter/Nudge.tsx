import {AppText} from '@components/common';
import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';

export interface NudgeProps {
  /** Why it shows now: "After this row", "2 of 4". */
  lead?: string;
  text: string;
  colour: string;
}

/** A reminder. Its colour is a dot and a faint wash, so that any colour leaves it readable. */
export const Nudge = memo(function Nudge({
  lead,
  text,
  colour,
  slim,
}: NudgeProps & {slim?: boolean}) {
  const solid = colour.slice(0, 7);
  return (
    <View className="overflow-hidden rounded-2xl bg-surface">
      <View
        className={clsx('flex-row items-center gap-2.5 px-4', slim ? 'py-1' : 'py-2')}
        style={{backgroundColor: `${solid}40`}}>
        <View className="h-2.5 w-2.5 rounded-full" style={{backgroundColor: solid}} />
        <AppText variant="small" className="flex-1">
          {lead !== undefined && (
            <AppText variant="label">
              {lead}
              {text && ': '}
            </AppText>
          )}
          {text}
        </AppText>
      </View>
    </View>
  );
});
