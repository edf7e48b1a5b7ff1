import {useTheme} from '@styles/ThemeContext';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from './AppText';

export function LoadingState({message}: {message: string}) {
  const theme = useTheme();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-hidden size="large" color={theme.dye[500]} />
      <AppText role="status" colour="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
