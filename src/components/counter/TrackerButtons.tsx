import {HeaderButton} from '@components/common';
import type {Tracker} from '@hooks/tracker/useTracker';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

interface Props extends Pick<Tracker, 'mood' | 'togglePause' | 'show'> {
  listening: boolean;
  toggleVoice(): void;
}

export const TrackerButtons = memo(function TrackerButtons({
  mood,
  listening,
  toggleVoice,
  togglePause,
  show,
}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {mood === 'counting' && (
        <>
          <HeaderButton
            icon={Mic}
            label={t('tracker.voice.action')}
            checked={listening}
            onPress={toggleVoice}
          />
          <HeaderButton icon={Pause} label={t('tracker.pause')} onPress={togglePause} />
        </>
      )}
      <HeaderButton
        icon={EllipsisVertical}
        label={t('tracker.more')}
        onPress={() => show({kind: 'menu'})}
      />
    </>
  );
});
