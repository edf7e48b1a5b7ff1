import {AppText, RowGroup, Section} from '@components/common';
import type {PatternText} from '@loopling/craft';
import {FACTS, fieldText, type TextField} from '@utils/pattern/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Fact, paragraphsOf} from './Fact';

const PARAGRAPHS = {folded: 4, foldedBeyond: 6};

function FoldingFact({pattern, field}: {pattern: PatternText; field: TextField}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  if (paragraphsOf(pattern, field).length <= PARAGRAPHS.foldedBeyond)
    return <Fact pattern={pattern} field={field} />;

  const label = t(open ? 'patterns.showLess' : 'patterns.showAll');
  return (
    <>
      <Fact pattern={pattern} field={field} limit={open ? undefined : PARAGRAPHS.folded} />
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
