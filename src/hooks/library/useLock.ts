import {useAccount} from '@hooks/data';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

/** What is locked for this user, and the one place where a tap on it leads. */
export function useLock() {
  const navigation = useNavigation();
  const {premium} = useAccount();
  return useMemo(
    () => ({
      isLocked: (item: {premium: boolean}) => item.premium && !premium,
      openLocked: (patternId: string) => navigation.navigate('Pattern', {patternId}),
    }),
    [navigation, premium],
  );
}
