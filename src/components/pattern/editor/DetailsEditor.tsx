import {Card, Choices, PillButton, RowGroup} from '@components/common';
import {CATEGORIES} from '@loopling/contract';
import {CRAFTS} from '@loopling/craft';
import type {Editable} from '@storage/patterns';
import type {Edit} from '@utils/pattern/editing';
import {fieldText, TEXT_FIELDS, type TextField} from '@utils/pattern/fields';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Fact} from '../Fact';

/** All of a pattern but its steps. */
export function DetailsEditor({pattern, onEdit}: {pattern: Editable; onEdit(edit: Edit): void}) {
  const {t} = useTranslation();
  const given = TEXT_FIELDS.filter(field => fieldText(pattern, field) !== '');
  const missing = TEXT_FIELDS.filter(field => !given.includes(field));
  const open = (field: TextField) => onEdit({kind: 'open', place: {kind: 'field', field}});

  return (
    <>
      <RowGroup>
        {given.map(field => (
          <Pressable
            key={field}
            role="button"
            onPress={() => open(field)}
            className="active:bg-dye-50">
            <Fact pattern={pattern} field={field} />
          </Pressable>
        ))}
      </RowGroup>
      {missing.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {missing.map(field => (
            <PillButton
              key={field}
              tone="surface"
              icon={Plus}
              label={t(`patterns.field.${field}`)}
              onPress={() => open(field)}
              className="max-w-full"
            />
          ))}
        </View>
      )}
      <Card>
        <Choices
          label={t('patterns.edit.craft')}
          options={CRAFTS.map(value => ({value, label: t(`common.craft.${value}`)}))}
          value={pattern.craft}
          onChange={craft => onEdit({kind: 'choose', choice: {craft}})}
        />
        <Choices
          label={t('patterns.edit.category')}
          options={CATEGORIES.map(value => ({value, label: t(`common.category.${value}`)}))}
          value={pattern.category}
          onChange={category => onEdit({kind: 'choose', choice: {category}})}
        />
      </Card>
    </>
  );
}
