import {Banner, PillButton} from '@components/common';
import type {PhotoCapture} from '@hooks/converter/usePhotoCapture';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** The ways to a photo, and what went wrong with the last one. */
export function PhotoButtons({capture}: {capture: PhotoCapture}) {
  const {t} = useTranslation();
  const {busy, full, error, denied, onOpenSettings} = capture;
  return (
    <View className="gap-3">
      {error && <Banner kind="error" message={error} />}
      {denied && (
        <Banner
          kind="warning"
          message={t('converter.camera.denied')}
          action={
            onOpenSettings && {label: t('converter.camera.settings'), onPress: onOpenSettings}
          }
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          tone="soft"
          icon={Camera}
          label={t('converter.camera.open')}
          disabled={busy || full}
          onPress={capture.onOpenCamera}
          className="grow"
        />
        <PillButton
          tone="soft"
          icon={Images}
          label={t('converter.camera.gallery')}
          disabled={full}
          busy={busy}
          onPress={capture.onOpenGallery}
          className="grow"
        />
      </View>
    </View>
  );
}
