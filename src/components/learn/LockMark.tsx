import {useTheme} from '@styles/ThemeContext';
import clsx from 'clsx';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function LockMark({className}: {className?: string}) {
  const {t} = useTranslation();
  const {premium} = useTheme();
  return (
    <View
      role="img"
      aria-label={t('learn.premium')}
      className={clsx(
        'h-7 w-7 items-center justify-center rounded-full bg-premiumSoft',
        className,
      )}>
      <Lock size={14} color={premium} />
    </View>
  );
}
