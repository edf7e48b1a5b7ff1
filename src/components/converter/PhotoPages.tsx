import {AppText, HeaderButton, RowGroup} from '@components/common';
import {Cover} from '@components/pattern';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface Props {
  uris: string[];
  onMove(from: number, to: number): void;
  onRemove(at: number): void;
}

export function PhotoPages({uris, onMove, onRemove}: Props) {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {uris.map((uri, at) => {
        const page = {number: at + 1};
        return (
          <View key={uri} className="flex-row flex-wrap items-center justify-end gap-x-3 p-3 pr-1">
            <Cover uri={uri} size={64} />
            <AppText variant="strong" className="grow">
              {t('converter.photo.page', page)}
            </AppText>
            <View className="-ml-3 flex-row">
              <HeaderButton
                icon={ArrowUp}
                iconSize={20}
                label={t('converter.photo.earlier', page)}
                disabled={at === 0}
                onPress={() => onMove(at, at - 1)}
              />
              <HeaderButton
                icon={ArrowDown}
                iconSize={20}
                label={t('converter.photo.later', page)}
                disabled={at === uris.length - 1}
                onPress={() => onMove(at, at + 1)}
              />
              <HeaderButton
                icon={X}
                iconSize={20}
                label={t('converter.photo.remove', page)}
                onPress={() => onRemove(at)}
              />
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}
