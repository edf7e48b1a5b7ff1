import {StyleSheet} from 'react-native';

/** What lies over the plus and minus zones lets a tap through, but for its own buttons. */
export const TOUCH = StyleSheet.create({
  through: {pointerEvents: 'none'},
  between: {pointerEvents: 'box-none'},
});
