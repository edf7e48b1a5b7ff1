import type {Span, Terms} from '../../pattern';
import type {StitchForm} from '../../stitches/stitch';
import type {Term} from '../tree';

export type Modifier = Pick<StitchForm, 'loop' | 'post' | 'yarn'>;

export interface Meaning {
  /** NUMBER, ORDINAL, MODIFIER, `@` and a stitch id, a mark, or a word in its usual spelling. */
  key: string;
  value?: number;
  term?: Term;
  modifier?: Modifier;
  /** The same wording in the given terms, where US and UK differ. */
  reword?: (terms: Terms) => string;
  /** What an abbreviation stands for. */
  longForm?: string;
  /** The entry of the pattern's own key. */
  definition?: string;
}

export interface Token extends Span, Meaning {
  /** In lower case. */
  text: string;
  /** No space comes before it. */
  glued: boolean;
  /** A dash comes before it. */
  dashed: boolean;
}

export const stitchMeaning = (term: Term): Meaning => ({
  key: `@${term.shaping ?? term.form.stitch}`,
  term,
});

/** Every token is made here, so that all have one shape for the engine. */
export function tokenOf(
  first: Pick<Token, 'start' | 'glued' | 'dashed'>,
  end: number,
  text: string,
  meaning: Meaning,
): Token {
  const {key, value, term, modifier, reword, longForm, definition} = meaning;
  return {
    key,
    value,
    term,
    modifier,
    reword,
    longForm,
    definition,
    text,
    start: first.start,
    end,
    glued: first.glued,
    dashed: first.dashed,
  };
}
