import {AppText} from '@components/common';
import type {PatternText} from '@loopling/craft';
import {entriesOf, fieldText, type TextField} from '@utils/pattern/fields';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function paragraphsOf(
  pattern: PatternText,
  field: TextField,
): {term?: string; text: string}[] {
  if (field === 'sizes') return [{text: pattern.sizes.join(', ')}];
  if (field === 'abbreviations')
    return pattern.abbreviations.map(({term, meaning}) => ({term, text: meaning}));
  return entriesOf(fieldText(pattern, field)).map(text => ({text}));
}

interface Props {
  pattern: PatternText;
  field: TextField;
  /** Shows only this many paragraphs. */
  limit?: number;
}

/** One of the things that a pattern says before its steps, under its name. */
export function Fact({pattern, field, limit}: Props) {
  const {t} = useTranslation();
  return (
    <View className="gap-1 px-4 py-3">
      <AppText variant="label" colour="muted">
        {t(`patterns.field.${field}`)}
      </AppText>
      {paragraphsOf(pattern, field)
        .slice(0, limit)
        .map(({term, text}, at) => (
          <View key={at} className="flex-row gap-2">
            {field === 'materials' && (
              <AppText aria-hidden colour="dye">
                •
              </AppText>
            )}
            <AppText className="flex-1">
              {term !== undefined && <AppText variant="strong">{`${term}  `}</AppText>}
              {text}
            </AppText>
          </View>
        ))}
    </View>
  );
}
