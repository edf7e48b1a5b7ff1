import type {Verdict} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {View} from 'react-native';

const ICONS = {agreed: CircleCheck, disagreed: TriangleAlert, unchecked: CircleDashed};
export const VERDICT_COLOURS = {
  agreed: 'success',
  disagreed: 'premium',
  unchecked: 'muted',
} as const;

interface Props {
  verdict: Verdict['kind'];
  colour?: (typeof VERDICT_COLOURS)[Verdict['kind']];
  /** For screen readers, where no words beside it say the same. */
  label?: string;
}

export const VerdictMark = memo(function VerdictMark({verdict, colour, label}: Props) {
  const Icon = ICONS[verdict];
  const color = useTheme()[colour ?? VERDICT_COLOURS[verdict]];
  return (
    <View
      {...(label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true})}>
      <Icon size={18} color={color} />
    </View>
  );
});
