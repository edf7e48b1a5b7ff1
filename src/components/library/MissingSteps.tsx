import {AppText, Banner, LoadingState, PillButton} from '@components/common';
import type {Absence} from '@hooks/library/useCataloguePattern';
import {useTheme} from '@styles/ThemeContext';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** Stands where a catalogue pattern's steps would, and says why they do not. */
export function MissingSteps({
  absence,
  onRetry,
  onUnlock,
}: {
  absence: Exclude<Absence, 'gone'>;
  onRetry(): void;
  onUnlock(): void;
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const message = t(`library.pattern.${absence}`);
  if (absence === 'loading') return <LoadingState message={message} />;
  if (absence === 'offline') return <Banner kind="offline" message={message} />;
  if (absence === 'failed')
    return (
      <Banner
        kind="error"
        message={message}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  return (
    <View className="flex-row gap-3 rounded-xl bg-premiumSoft p-4">
      <Lock size={24} color={theme.premium} />
      <View className="flex-1">
        <AppText role="heading" aria-level={2} variant="title" colour="premium">
          {message}
        </AppText>
        <AppText variant="small" colour="premium">
          {t('library.pattern.lockedMessage')}
        </AppText>
        <PillButton className="mt-3 self-start" label={t('premium.see')} onPress={onUnlock} />
      </View>
    </View>
  );
}
