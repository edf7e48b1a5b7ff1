import {AppText, RowGroup, Section} from '@components/common';
import type {PatternText} from '@loopling/craft';
import {entriesOf, FACTS, fieldText, type TextField} from '@utils/pattern/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Fact} from './Fact';

const FOLDED = {lines: 4, beyondEntries: 6, beyondLength: 400};

function FoldingFact({pattern, field}: {pattern: PatternText; field: TextField}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const text = fieldText(pattern, field);
  if (text.length <= FOLDED.beyondLength && entriesOf(text).length <= FOLDED.beyondEntries)
    return <Fact pattern={pattern} field={field} />;

  const label = t(open ? 'patterns.showLess' : 'patterns.showAll');
  return (
    <>
      <Fact pattern={pattern} field={field} numberOfLines={open ? undefined : FOLDED.lines} />
      <Pressable
        role="button"
        aria-label={`${label}: ${t(`patterns.field.${field}`)}`}
        onPress={() => setOpen(!open)}
        className="-mt-3 min-h-11 justify-center px-4 active:opacity-60">
        <AppText variant="label" colour="dye">
          {label}
        </AppText>
      </Pressable>
    </>
  );
}

/** Materials, gauge, abbreviations and notes, as far as the pattern gives them. */
export function PatternFacts({pattern}: {pattern: PatternText}) {
  const {t} = useTranslation();
  const given = FACTS.filter(field => fieldText(pattern, field) !== '');
  if (given.length === 0) return null;
  return (
    <Section title={t('patterns.detail.before')}>
      <RowGroup>
        {given.map(field => (
          <FoldingFact key={field} pattern={pattern} field={field} />
        ))}
      </RowGroup>
    </Section>
  );
}
