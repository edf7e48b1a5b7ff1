import {Badge} from '@components/common';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';

/** `left` is null where there is no limit. */
export function Allowance({left}: {left: number | null}) {
  const {t} = useTranslation();
  return (
    <Badge
      icon={Sparkles}
      tone={left ? 'faint' : 'premium'}
      label={left === null ? t('converter.unlimited') : t('converter.remaining', {count: left})}
    />
  );
}
