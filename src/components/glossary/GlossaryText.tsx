import {AppText} from '@components/common';
import {findTerms, spellOut, type Craft, type FoundTerm, type Span} from '@loopling/craft';
import {useTheme} from '@styles/ThemeContext';
import {useMemo, type ComponentProps} from 'react';
import {Text} from 'react-native';

export type Term = FoundTerm & {written: string; craft: Craft};
export type Language = Parameters<typeof findTerms>[1];

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  language: Language;
  onTermPress(term: Term): void;
  /** Words to pick out. */
  lit?: Span[];
  spelledOut?: boolean;
}

const covers = (span: Span, at: number) => span.start <= at && at < span.end;

/** A pattern's words, in which each abbreviation can be tapped for its meaning. */
export function GlossaryText({text, language, onTermPress, lit = [], spelledOut, ...props}: Props) {
  const {dye, outline} = useTheme();
  const {craft, terms, abbreviations} = language;
  const found = useMemo(
    () => (spelledOut ? [] : findTerms(text, {craft, terms, abbreviations})),
    [text, craft, terms, abbreviations, spelledOut],
  );
  const edges = [...found.map(term => term.span), ...lit].flatMap(({start, end}) => [start, end]);
  const cuts = [...new Set([0, ...edges, text.length])].sort((a, b) => a - b);

  return (
    <AppText {...props}>
      {cuts.slice(0, -1).map((start, at) => {
        const written = text.slice(start, cuts[at + 1]);
        // The space keeps a part from the middle of a line from being given a capital.
        const lead = start > 0 ? ' ' : '';
        const words = spelledOut ? spellOut(lead + written, language).slice(lead.length) : written;
        const term = found.find(({span}) => covers(span, start));
        const isLit = lit.some(span => covers(span, start));
        if (!term && !isLit) return words;
        return (
          <Text
            key={start}
            testID={isLit ? 'lit-words' : undefined}
            role={term && 'link'}
            onPress={
              term &&
              (() =>
                onTermPress({...term, craft, written: text.slice(term.span.start, term.span.end)}))
            }
            style={[
              term && {
                textDecorationLine: 'underline',
                textDecorationStyle: 'dotted',
                textDecorationColor: outline,
              },
              isLit && {backgroundColor: dye[300], color: dye[950]},
            ]}>
            {words}
          </Text>
        );
      })}
    </AppText>
  );
}
