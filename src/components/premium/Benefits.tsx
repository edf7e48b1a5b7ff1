import {FactRow, RowGroup} from '@components/common';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import {useTranslation} from 'react-i18next';

const BENEFITS = [
  ['patterns', BookOpen],
  ['convert', FileText],
  ['identify', ScanSearch],
] as const;

export function Benefits() {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(([name, icon]) => (
        <FactRow
          key={name}
          icon={icon}
          label={t(`premium.benefits.${name}.title`)}
          detail={t(`premium.benefits.${name}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
