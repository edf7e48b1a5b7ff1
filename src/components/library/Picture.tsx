import {Mascot} from '@components/common';
import clsx from 'clsx';
import {Image} from 'expo-image';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const RETRY_MS = 10_000;

/** A catalogue picture that fills its frame. The loopling sleeps until it can be fetched. */
export function Picture({uri, className}: {uri: string | undefined; className: string}) {
  const [failure, setFailure] = useState<{uri: typeof uri} | null>(null);
  const [tries, setTries] = useState(0);
  const failed = failure !== null && failure.uri === uri;
  useEffect(() => {
    if (!failed) return;
    const timer = setTimeout(() => setTries(made => made + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [failed, failure]);

  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center overflow-hidden bg-dye-100', className)}>
      {failed && <Mascot mood="sleepy" size={48} />}
      <Image
        key={tries}
        alt=""
        source={uri}
        recyclingKey={uri}
        cachePolicy="memory-disk"
        onError={() => setFailure({uri})}
        onLoad={() => setFailure(null)}
        style={[StyleSheet.absoluteFill, failed && {opacity: 0}]}
      />
    </View>
  );
}
