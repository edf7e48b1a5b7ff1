/**
 * Recognition leans towards English, so it misreads a pattern's shorthand in the same few ways.
 * Each repair replaces something that no pattern says. None changes one number into another:
 * a misread digit is left for the arithmetic to find and the maker to judge.
 */
const REPAIRS: [misread: RegExp, meant: string][] = [
  // One letter read twice, in both its cases or shapes.
  [/\b(?:(K)k|(k)K|(P)p|(p)P)(?=\d|nit|url)/g, '$1$2$3$4'],
  [/\b(?:(s)[S$]|(S)s)(?=c\b|ts?\b)/g, '$1$2'],
  [/—-|-—/g, '–'],
  [/(?<=[sSdD])c?¢c?/g, 'c'],
  [/\biin\b/g, 'in'],
  // I, l, i and 1 look alike.
  [/\b([sS])(?:[I|!]l?|lI)(?=\d|\b)/g, '$1l'],
  [/\b([sS])[1|!i]( ?sts?)\b/g, '$1l$2'],
  [/\b([kKpPmM]|[cC]h[ -]?|[sS]l)[lI](?![\w'’])/g, '$11'],
  [/\b([kK]|[sS]l)i\b/g, '$11'],
  [/\b[lI]st(?= ?(?:row|rnd|round))/g, '1st'],
  // Shorthand taken for a commoner word.
  [/\bR(?:ad|md|ud|nid|ncl)(s?)(?= ?\d)/g, 'Rnd$1'],
  [/(?<![\p{L}.])([hH]?[dD])e(?=\dtog|[,.;)\]]| (?:in|into|across|around|\d+)\b|$)/gu, '$1c'],
  [/\bvo\b/g, 'yo'],
  [/(?<!\p{L})([sS]c|[hH]?[dD]c)in\b/gu, '$1 in'],
  [/\b([tT]u|[yY]a)(?:m|mn|rm)\b|\b([tT]u)n\b/g, '$1$2rn'],
  [/(?<=[a-zKP]\d)(?:1og|t0g|toq)\b/g, 'tog'],
  [/\b(\d+(?:st|nd|rd|th))(?=row|rnd|round)/g, '$1 '],
  [/^[e«»] (?=\p{Lu})/u, '• '],
  // A star taken for a quotation mark, and one bracket for another.
  [/(?<=\b[rR]ep(?:eat)? from )["“”®°](?=[ .,]|$)/g, '*'],
  [/(?<=[:,.] )["“”®°](?=(?:[kKpP]\d|\d* ?(?:sc|h?dc|ch|yo)\b)[^"“”]*$)/g, '*'],
  [/\[([^[\]()]+)\)(?![^[]*\])/g, '[$1]'],
  [/(\[[^[\]]*\b(?:inc|dec))[lI|](?= ?[x×] ?\d)/g, '$1]'],
];

export const repairWords = (text: string) =>
  REPAIRS.reduce((repaired, [misread, meant]) => repaired.replace(misread, meant), text);

const DIGIT_LOOKALIKES: Record<string, string> = {S: '5', B: '8', O: '0', I: '1', l: '1', G: '6'};
const LABEL = /^(R(?:ow|nd|ound)? ?)([\dSBOIlG]{1,3})\b/;

/** Reads "RS" as "R5", but only where it fills the gap after "R4". */
export function repairLabels<Line extends {text: string}>(lines: Line[]): Line[] {
  const labels = lines.flatMap(line => {
    const [, unit, printed] = LABEL.exec(line.text) ?? [];
    const digits = printed?.replace(/\D/g, letter => DIGIT_LOOKALIKES[letter] ?? '');
    return digits ? [{line, unit, number: Number(digits), isClear: digits === printed}] : [];
  });
  const repaired = new Map<Line, Line>();
  labels.forEach(({line, unit, number, isClear}, index) => {
    const [before, after] = [labels[index - 1], labels[index + 1]];
    const fillsGap =
      before?.unit === unit && before?.number === number - 1 && after?.number !== number;
    if (fillsGap && !isClear)
      repaired.set(line, {...line, text: line.text.replace(LABEL, `${unit}${number}`)});
  });
  return lines.map(line => repaired.get(line) ?? line);
}
