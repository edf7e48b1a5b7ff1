import {useSetting} from '@hooks/data';
import {appearanceSetting, dyeSetting} from '@storage/appearance';
import {themeOf} from '@styles/theme';
import {ThemeContext, ThemeRoot} from '@styles/ThemeContext';
import {StatusBar} from 'expo-status-bar';
import {useMemo, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';

export function ThemeProvider({children}: {children: ReactNode}) {
  const [dye] = useSetting(dyeSetting);
  const [appearance] = useSetting(appearanceSetting);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  const theme = useMemo(() => themeOf(dye, scheme), [dye, scheme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeRoot>{children}</ThemeRoot>
    </ThemeContext>
  );
}
