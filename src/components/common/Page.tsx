import {COLUMN} from '@styles/layout';
import clsx from 'clsx';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

/** A screen's scrolling content, in one padded column. Long lists use `CardList`. */
export function Page({children}: {children: ReactNode}) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{flexGrow: 1}}>
      <View className={clsx(COLUMN, 'grow gap-4 p-4')}>{children}</View>
    </ScrollView>
  );
}
