import {Mascot} from '@components/common';
import clsx from 'clsx';
import {Image} from 'expo-image';
import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const RETRY_MS = 10_000;

interface Props {
  uri: string | undefined;
  className: string;
  /** Shown while a slow picture is on its way. */
  meanwhile?: ReactNode;
}

/** A catalogue picture that fills its frame. The loopling sleeps until it can be fetched. */
export function Picture({uri, className, meanwhile}: Props) {
  const [failure, setFailure] = useState<{uri: typeof uri} | null>(null);
  const [tries, setTries] = useState(0);
  const [loaded, setLoaded] = useState(false);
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
      {failed ? <Mascot mood="sleepy" size={48} /> : !loaded && meanwhile}
      <Image
        key={tries}
        alt=""
        source={uri}
        recyclingKey={uri}
        cachePolicy="memory-disk"
        onError={() => setFailure({uri})}
        onLoad={() => {
          setFailure(null);
          if (meanwhile) setLoaded(true);
        }}
        style={[StyleSheet.absoluteFill, failed && {opacity: 0}]}
      />
    </View>
  );
}
