import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from './AppText';

/** A passing message under the header, where it covers no control that a thumb is on. */
export function Toast({message}: {message: string}) {
  const {top} = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{top: top + 64, pointerEvents: 'none'}}>
      <View
        className="max-w-md rounded-2xl border border-dye-400 bg-surface px-5 py-3"
        style={{boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)'}}>
        <AppText role="alert" variant="label" className="text-center">
          {message}
        </AppText>
      </View>
    </View>
  );
}
