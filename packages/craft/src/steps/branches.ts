import {ORDINAL, plain, re, valueOf} from './words';

/** "Sizes M and L only:", or the "All sizes:" that ends it. */
export interface Branch {
  /** Indexes of the sizes that it is for. */
  sizes: number[];
  /** Where the instruction after it begins. */
  end: number;
}

const ALL = /^\W*(?:for )?(?:all|both) sizes(?: again| resume)? *(?:[:.,-]|$) */;
const SOME = re`^[* ]*(?:for )?(?:the )?(sizes? )?([a-z\d/,&()' -]{1,70}?)( sizes?)?( only)? *(?::|(?<=only) ?[-.,]|$) *`;
const WHOLE_ORDINAL = re`^${ORDINAL}$`;
const INITIALS: Record<string, string> = {small: 's', medium: 'm', large: 'l'};

const keyOf = (name: string) =>
  plain(name)
    .replace(/\b(?:sizes?|adult(?= \w))\b|(?<=\d) ?(?:months?|mos?|m|years?|yrs?)\b/g, '')
    .replace(/extra|small|medium|large/g, word => INITIALS[word] ?? 'x')
    .replace(/[^a-z\d/]/g, '');

export function readBranch(line: string, names: readonly string[]): Branch | null {
  if (names.length < 2) return null;
  const text = plain(line.slice(0, 120));
  const all = ALL.exec(text);
  if (all) return {sizes: names.map((_, index) => index), end: all[0].length};
  const [whole, before, list = '', after, only] = SOME.exec(text) ?? [];
  if (!whole || !(before || after || only)) return null;
  const keys = names.map(keyOf);
  const indexOf = (name: string) =>
    WHOLE_ORDINAL.test(name) ? valueOf(name) - 1 : keys.indexOf(keyOf(name));
  const sizes = list
    .split(/[,&()]|\b(?:and|or)\b/)
    .map(name => name.trim())
    .filter(Boolean)
    .flatMap(name => (indexOf(name) < 0 ? name.split('-').map(indexOf) : [indexOf(name)]));
  const known = sizes.length > 0 && sizes.every(index => index >= 0 && index < names.length);
  return known ? {sizes, end: whole.length} : null;
}
