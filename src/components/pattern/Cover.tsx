import {Mascot} from '@components/common';
import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

/** A pattern's picture as a square, or the loopling where it has none. */
export function Cover({uri, size}: {uri: string | null | undefined; size: number}) {
  return (
    <View
      aria-hidden
      style={{width: size, height: size}}
      className="items-center justify-center overflow-hidden rounded-lg border border-line bg-dye-100">
      {uri ? (
        <Image
          alt=""
          source={{uri}}
          recyclingKey={uri}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Mascot mood="happy" size={size * 0.75} />
      )}
    </View>
  );
}
