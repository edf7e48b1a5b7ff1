import clsx from 'clsx';
import {View, type ViewProps} from 'react-native';

export const CARD = 'overflow-hidden rounded-xl border border-line bg-surface';

export function Card({className, ...props}: ViewProps) {
  return <View className={clsx(CARD, 'gap-3 p-4', className)} {...props} />;
}
