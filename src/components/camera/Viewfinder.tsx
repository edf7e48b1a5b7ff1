import {AppText, Banner, HeaderButton, PillButton, RoundButton, Screen} from '@components/common';
import type {PhotoCapture} from '@hooks/converter/usePhotoCapture';
import {CameraView} from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

type Props = NonNullable<PhotoCapture['viewfinder']> & {
  title: string;
  tip: string;
  /** What has been taken so far, where several photos are wanted. */
  taken?: string;
};

/** The camera, as a whole screen. */
export function Viewfinder({
  title,
  tip,
  taken,
  busy,
  error,
  onShutter,
  onUnavailable,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);

  function shoot() {
    const view = camera.current;
    if (view) onShutter(() => view.takePictureAsync());
  }

  const controls = (
    <View className="flex-row items-center gap-2">
      <AppText role="status" aria-live="polite" variant="strong" className="flex-1">
        {taken}
      </AppText>
      <RoundButton
        icon={Camera}
        size={64}
        tone="primary"
        label={t('converter.camera.shutter')}
        disabled={!ready || busy}
        onPress={shoot}
      />
      <View className="flex-1 items-end">
        {taken !== undefined && (
          <PillButton tone="soft" label={t('common.done')} onPress={onClose} />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      title={title}
      onBack={onClose}
      actions={
        <HeaderButton
          icon={Flashlight}
          label={t('converter.camera.torch')}
          checked={torch}
          onPress={() => setTorch(!torch)}
        />
      }
      footer={controls}>
      <View className="flex-1 bg-black">
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={torch}
          onCameraReady={() => setReady(true)}
          onMountError={onUnavailable}
          style={{flex: 1}}
        />
        <View className="absolute inset-x-4 top-4">
          {error ? (
            <Banner kind="error" message={error} />
          ) : (
            taken === undefined && <Banner kind="info" message={tip} />
          )}
        </View>
      </View>
    </Screen>
  );
}
