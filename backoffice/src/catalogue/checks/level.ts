import {STITCHES, type WorkedStitch} from '@loopling/craft';
import type {PatternFile} from '../patternFile';
import type {Problem} from '../source';
import {rowsIn, stitchesOf} from '../stitches';

const NEW_STITCHES_FOR_A_BEGINNER = 2;
const ADVANCED = {differentRows: 10, patternedRows: 4, pieces: 7};

const isStranded = (row: WorkedStitch[]) =>
  row.filter(({colour}, at) => at > 0 && colour !== row[at - 1]!.colour).length > 3;

const isOpenwork = (row: WorkedStitch[]) =>
  row.filter(({stitch}, at) => stitch === 'skip' && row[at - 1]?.stitch === 'ch').length > 3;

const isPatterned = (row: WorkedStitch[]) =>
  isStranded(row) ||
  isOpenwork(row) ||
  row.some(
    ({stitch, post, into}) =>
      post || into.kind === 'space' || ['cable', 'yo', 'wrap', 'popcorn'].includes(stitch),
  );

function faultOf({header, sized}: PatternFile) {
  const {pieces} = sized[0]!;
  const differentRows = new Map(
    pieces.flatMap(rowsIn).map(row => [row.text.replace(/^[^:]*:/, ''), stitchesOf(row)]),
  );
  const rows = [...differentRows.values()];
  const stitches = [...new Set(rows.flat().map(({stitch}) => STITCHES[stitch]))];
  const beyondBasics = stitches.filter(({level}) => level !== 'beginner');
  const patternedRows = rows.filter(isPatterned).length;
  const knittedRound =
    header.craft === 'knit' && pieces.flatMap(rowsIn).some(({unit}) => unit === 'round');
  const shaped =
    header.kind === 'garment' || header.kind === 'socks' || pieces.length >= ADVANCED.pieces;

  switch (header.level) {
    case 'beginner':
      if (
        beyondBasics.length > NEW_STITCHES_FOR_A_BEGINNER ||
        beyondBasics.some(({level}) => level === 'intermediate')
      ) {
        return `These are too much for a beginner: ${beyondBasics.map(({name}) => name.us).join(', ')}.`;
      }
      return (
        rows.some(row => isStranded(row) || row.some(({post}) => post)) &&
        'Stranded colours and post stitches are not for a beginner.'
      );
    case 'intermediate': {
      const plain = !beyondBasics.length && !patternedRows && !knittedRound && !shaped;
      return (
        plain &&
        pieces.length < 3 &&
        rows.length < ADVANCED.differentRows &&
        'Nothing here is beyond a beginner.'
      );
    }
    case 'advanced': {
      const demanding =
        rows.length >= ADVANCED.differentRows &&
        (shaped || patternedRows >= ADVANCED.patternedRows);
      return (
        !demanding &&
        `An advanced pattern has ${ADVANCED.differentRows} different rows, and cables, lace or colourwork on ${ADVANCED.patternedRows} of them, a garment's or sock's shaping, or ${ADVANCED.pieces} different pieces.`
      );
    }
  }
}

/** The level matches the stitches used. */
export function checkLevel(file: PatternFile): Problem[] {
  const cause = faultOf(file);
  return cause ? [{line: file.lineOf.header('level'), cause}] : [];
}
