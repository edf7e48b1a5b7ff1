import clsx from 'clsx';
import {Text, type TextProps} from 'react-native';

const VARIANTS = {
  caption: 'text-xs',
  small: 'text-sm',
  label: 'text-sm font-semibold',
  body: 'text-base',
  strong: 'text-base font-semibold',
  title: 'text-lg font-semibold',
  figure: 'text-2xl font-bold',
  display: 'text-4xl font-bold',
};

const COLOURS = {
  ink: 'text-ink',
  muted: 'text-muted',
  dye: 'text-dye-700',
  onDye: 'text-dye-950',
  danger: 'text-danger',
  success: 'text-success',
  premium: 'text-premium',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  colour?: keyof typeof COLOURS;
}

export function AppText({variant = 'body', colour = 'ink', className, ...props}: Props) {
  // A phone's Text, unlike its View, ignores aria-live.
  const live = props['aria-live'] === 'off' ? 'none' : props['aria-live'];
  return (
    <Text
      accessibilityLiveRegion={live}
      className={clsx(VARIANTS[variant], COLOURS[colour], className)}
      {...props}
    />
  );
}
