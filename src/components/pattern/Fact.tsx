import {AppText} from '@components/common';
import type {PatternText} from '@loopling/craft';
import {entriesOf, fieldText, type TextField} from '@utils/pattern/fields';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

function valueOf(pattern: PatternText, field: TextField) {
  switch (field) {
    case 'sizes':
      return pattern.sizes.join(', ');
    case 'materials':
      return pattern.materials.map(material => `•  ${material}`).join('\n');
    case 'abbreviations':
      return pattern.abbreviations.map(({term, meaning}, at) => (
        <Fragment key={at}>
          {at > 0 && '\n'}
          <AppText variant="strong">{term}</AppText>
          {`  ${meaning}`}
        </Fragment>
      ));
    default:
      return entriesOf(fieldText(pattern, field)).join('\n');
  }
}

interface Props {
  pattern: PatternText;
  field: TextField;
  numberOfLines?: number;
}

/** One of the things that a pattern says before its steps, under its name. */
export function Fact({pattern, field, numberOfLines}: Props) {
  const {t} = useTranslation();
  return (
    <View className="gap-0.5 px-4 py-3">
      <AppText variant="label" colour="muted">
        {t(`patterns.field.${field}`)}
      </AppText>
      <AppText numberOfLines={numberOfLines}>{valueOf(pattern, field)}</AppText>
    </View>
  );
}
