import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

/** The look of a checkbox; the row that holds it takes the press. */
export function TickMark({ticked}: {ticked: boolean}) {
  const theme = useTheme();
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-md border-2',
        ticked ? 'border-dye-600 bg-dye-600' : 'border-outline bg-surface',
      )}>
      {ticked && <Check size={16} strokeWidth={3.5} color={theme.dye[50]} />}
    </View>
  );
}
