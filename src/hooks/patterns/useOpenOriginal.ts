import {useAttempt} from '@hooks/common';
import type {Pattern} from '@loopling/contract';
import {useNavigation} from '@react-navigation/native';
import {Keyboard, Linking} from 'react-native';

/** Opens a converted pattern's pages, or its web page. Undefined where it has neither. */
export function useOpenOriginal(pattern: Pick<Pattern, 'id' | 'original'> | undefined) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  if (!pattern?.original) return undefined;
  const {pageKeys, url} = pattern.original;
  if (pageKeys.length > 0)
    return () => {
      Keyboard.dismiss();
      navigation.navigate('Original', {id: pattern.id});
    };
  // A restored backup could hold any kind of link.
  if (url && /^https?:\/\//i.test(url)) return () => void attempt(() => Linking.openURL(url));
  return undefined;
}
