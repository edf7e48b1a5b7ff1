import type {Source} from './history';
import type {Turn} from './order';
import type {Passes} from './passes';
import type {Side} from './reading';
import type {Repeat, Subject} from './repeat';

/** The rows that make a named fabric, from the side that faces the maker. */
export function fabricRows(
  {name, span, startsWith}: Extract<Subject, {kind: 'fabric'}>,
  own: Source,
  side: Side | null,
): Source[] {
  const rows = (...instructions: string[]) =>
    instructions.map(instruction => ({...own, instruction, span}));
  if (typeof name === 'object') {
    if ('rib' in name)
      return rows(`*k${name.rib}, p${name.rib}; rep from * to end`).map(row => ({
        ...row,
        even: true,
      }));
    return rows(/knit|purl/.test(name.stitch) ? name.stitch : `${name.stitch} in each st`);
  }
  const circular = own.unit === 'round';
  const inTurn = (knitFirst: boolean) => (knitFirst ? rows('knit', 'purl') : rows('purl', 'knit'));
  if (name === 'garter') return circular ? inTurn(startsWith !== 'purl') : rows('knit');
  if (name !== 'even' && circular) return rows(name === 'stocking' ? 'knit' : 'purl');
  if (name !== 'even' && startsWith) return inTurn(startsWith === 'knit');
  if (name !== 'even' && side) return inTurn((side === 'right') === (name === 'stocking'));
  return [{...own, instruction: null, even: true}];
}

interface Circumstances {
  period: number;
  passes: Passes;
  printed: number | null;
  /** The number of the row before. */
  lastNumber: number | null;
}

/** How many rows a line asks for; infinite where only the maker can tell. */
export function rowsAsked(
  {rows: labelled, number}: Turn,
  repeat: Repeat | null,
  {period, passes, printed, lastNumber}: Circumstances,
): number {
  if (!repeat || (labelled !== null && labelled > 1 && labelled < Infinity)) return labelled ?? 1;
  const {extent, subject} = repeat;
  // A total takes in the written rows only where the repeat follows straight on from them.
  const followsOn =
    labelled === null &&
    (subject.kind === 'last' ||
      (subject.kind === 'numbered' && subject.ranges.at(-1)?.to === lastNumber));
  const written = followsOn ? period : 0;
  switch (extent.kind) {
    case 'unstated':
      return labelled ?? period;
    case 'open':
      return Infinity;
    case 'toCount':
      return passes.rowsTo(extent.stitches) ?? Infinity;
    case 'rows':
      return Math.max(0, extent.rows - (extent.beyond ? 0 : written));
    case 'toRow': {
      const done = number === null ? lastNumber : number - 1;
      return done !== null && extent.number > done ? extent.number - done : Infinity;
    }
    case 'times': {
      const further = extent.times * period;
      const inAll = Math.max(0, further - written);
      const reaches = (rows: number) =>
        printed !== null && rows > 0 && passes.at(rows - 1).total === printed;
      return extent.beyond === false ||
        (extent.beyond === null && reaches(inAll) && !reaches(further))
        ? inAll
        : further;
    }
  }
}
