import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import type {Action} from './PillButton';

interface Props {
  title: string;
  link?: Pick<Action, 'label' | 'onPress'>;
  children: ReactNode;
}

export function Section({title, link, children}: Props) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3 pt-1">
        <AppText role="heading" aria-level={2} variant="title" className="flex-1">
          {title}
        </AppText>
        {link && (
          <Pressable
            role="button"
            aria-label={`${link.label}: ${title}`}
            onPress={() => link.onPress()}
            className="-my-2 min-h-11 min-w-11 justify-center active:opacity-60">
            <AppText variant="label" colour="dye">
              {link.label}
            </AppText>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}
