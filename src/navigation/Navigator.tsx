import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {useTheme} from '@styles/ThemeContext';
import {useMemo} from 'react';
import {CrashBoundary} from './CrashBoundary';
import {RootStack} from './routes';
import {useLastScreens} from './useLastScreens';

const Navigation = createStaticNavigation(RootStack);

// A linked screen opens above the tabs, so that Back always leads somewhere.
const linking = {prefixes: ['loopling://'], config: {initialRouteName: 'Tabs'}};

const HOME = {routes: [{name: 'Tabs'}]};

export function Navigator() {
  const container = useNavigationContainerRef<ParamListBase>();
  const theme = useTheme();
  const {ready, initialState, remember} = useLastScreens();
  const navigationTheme = useMemo(() => {
    const base = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: theme.page}};
  }, [theme]);

  if (!ready) return null;
  return (
    <CrashBoundary>
      {crashedBefore => (
        <Navigation
          ref={container}
          linking={linking}
          theme={navigationTheme}
          documentTitle={{enabled: false}}
          initialState={crashedBefore ? HOME : initialState}
          onReady={() => remember(container.getRootState())}
          onStateChange={remember}
        />
      )}
    </CrashBoundary>
  );
}
