import {MenuChip, type ChoiceProps} from '@components/common';
import {CRAFTS, type Craft} from '@loopling/craft';
import {useTranslation} from 'react-i18next';

export function CraftChip(choice: Pick<ChoiceProps<Craft | 'both'>, 'value' | 'onChange'>) {
  const {t} = useTranslation();
  const options = [
    {value: 'both' as const, label: t('library.filter.anyCraft')},
    ...CRAFTS.map(value => ({value, label: t(`common.craft.${value}`)})),
  ];
  return <MenuChip label={t('library.filter.craft')} options={options} {...choice} />;
}
