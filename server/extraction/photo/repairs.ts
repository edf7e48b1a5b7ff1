/**
 * Recognition leans towards English, so it misreads a pattern's shorthand in the same few ways.
 * Each repair replaces something that no pattern says. None changes one digit into another:
 * a misread number is left for the arithmetic to find and the maker to judge.
 */
const REPAIRS: [misread: RegExp, meant: string][] = [
  [/\bR(?:ad|md|ud|nid|od|n[a]?cl)(s?)(?= ?\d)/g, 'Rnd$1'],
  [/\b([kKpP])[lI]\b/g, '$11'],
  [/\b([kK])i\b/g, '$11'],
  [/\b([sS])[1I|!i] ?st(s?)\b/g, '$1l st$2'],
  [/(?<![a-z])(h?d)e(?=\b|\dtog)/g, '$1c'],
  [/\bvo\b/g, 'yo'],
];

export const repairWords = (text: string) =>
  REPAIRS.reduce((repaired, [misread, meant]) => repaired.replace(misread, meant), text);
