import {Mascot} from '@components/common';
import clsx from 'clsx';
import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** A catalogue picture that fills its frame. The loopling sleeps where one cannot be fetched. */
export function Picture({uri, className}: {uri: string | undefined; className: string}) {
  const [failed, setFailed] = useState<string | null | undefined>(null);
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center overflow-hidden bg-dye-100', className)}>
      {failed === uri && <Mascot mood="sleepy" size={48} />}
      <Image
        alt=""
        source={uri}
        recyclingKey={uri}
        cachePolicy="memory-disk"
        onError={() => setFailed(uri)}
        onLoad={() => setFailed(null)}
        style={[StyleSheet.absoluteFill, failed === uri && {opacity: 0}]}
      />
    </View>
  );
}
