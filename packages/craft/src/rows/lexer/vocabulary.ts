import type {Craft, Terms} from '../../pattern';
import {piecesOf} from './pieces';
import {stitchPhrases} from './stitchPhrases';
import {type Meaning, type Token, tokenOf} from './token';
import {type Phrase, plainPhrases} from './words';

/** Phrases as a tree of their pieces. A piece that must touch the one before is keyed with `+`. */
interface Branch {
  meaning?: Meaning;
  next: Map<string, Branch>;
}

export interface Vocabulary {
  craft: Craft;
  /** The pattern's own phrases, if any, then the common ones. */
  roots: Branch[];
}

const spellingOf = (piece: Token) => (piece.key === 'NUMBER' ? piece.text : piece.key);

function treeOf(phrases: Phrase[]): Branch {
  const root: Branch = {next: new Map()};
  for (const [spelling, meaning] of phrases) {
    let branch = root;
    for (const piece of piecesOf(spelling)) {
      const key = (piece.glued ? '+' : '') + spellingOf(piece);
      if (!branch.next.has(key)) branch.next.set(key, {next: new Map()});
      branch = branch.next.get(key)!;
    }
    branch.meaning = meaning;
  }
  return root;
}

const common = new Map<string, Vocabulary>();

/** Built on first use, so that starting the app costs nothing. */
export function commonVocabulary(craft: Craft, terms: Terms): Vocabulary {
  const key = craft + terms;
  if (!common.has(key))
    common.set(key, {
      craft,
      roots: [treeOf([...plainPhrases(craft), ...stitchPhrases(craft, terms)])],
    });
  return common.get(key)!;
}

export const withPhrases = ({craft, roots}: Vocabulary, phrases: Phrase[]): Vocabulary => ({
  craft,
  roots: [treeOf(phrases), ...roots],
});

/** The text as the longest phrases that the vocabulary knows; other pieces stay as they are. */
export function phrasesOf(text: string, {roots}: Vocabulary): Token[] {
  const pieces = piecesOf(text);
  const tokens: Token[] = [];
  for (let from = 0; from < pieces.length;) {
    let meaning: Meaning | undefined;
    let last = from - 1;
    for (const root of roots) {
      let branch = root.next.get(spellingOf(pieces[from]!));
      for (let at = from; branch; at++) {
        if (branch.meaning && at > last) [meaning, last] = [branch.meaning, at];
        const piece = pieces[at + 1];
        if (!piece || branch.next.size === 0) break;
        branch =
          (piece.glued ? branch.next.get(`+${spellingOf(piece)}`) : undefined) ??
          branch.next.get(spellingOf(piece));
      }
    }
    const first = pieces[from]!;
    const end = meaning ? pieces[last]!.end : first.end;
    tokens.push(
      meaning
        ? tokenOf(
            first,
            end,
            last > from ? text.slice(first.start, end).toLowerCase() : first.text,
            meaning,
          )
        : first,
    );
    from = Math.max(from, last) + 1;
  }
  return tokens;
}
