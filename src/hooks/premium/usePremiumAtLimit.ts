import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {PremiumReason} from './usePremium';

/**
 * Opens Premium when the server refuses a use. The phone does not go by its own count, because a
 * retry may collect a result that is already paid for.
 */
export function usePremiumAtLimit(refused: boolean, reason: PremiumReason) {
  const navigation = useNavigation();
  const refusedBefore = useRef(refused);
  useEffect(() => {
    if (refused && !refusedBefore.current) navigation.navigate('Premium', {reason});
    refusedBefore.current = refused;
  }, [refused, reason, navigation]);
}
