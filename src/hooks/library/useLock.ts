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
      /** The pattern opens underneath, so that a purchase leads straight to it. */
      openLocked(patternId: string) {
        navigation.navigate('Pattern', {patternId});
        navigation.navigate('Premium', {reason: 'pattern'});
      },
    }),
    [navigation, premium],
  );
}
