import {vars} from 'nativewind';
import {createContext, use, useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {colourVariables, themeOf} from './theme';

export const ThemeContext = createContext(themeOf('madder', 'light'));

/** Plain colours, for icons, SVG and gradients. Everything else takes classes. */
export const useTheme = () => use(ThemeContext);

/** Gives the colour classes their values. A modal is a new root and needs its own. */
export function ThemeRoot({children}: {children: ReactNode}) {
  const theme = useTheme();
  const style = useMemo(() => vars(colourVariables(theme)), [theme]);
  return (
    <View style={style} className="flex-1">
      {children}
    </View>
  );
}
