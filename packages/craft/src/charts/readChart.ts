import type {Craft, Instructions} from '../pattern';
import {readSteps, type StepReading, type WorkedRow} from '../steps';
import {CHART_LIMITS, isSpiral, isWrongSide, yarnLetter, type Chart} from './chart';
import {countRows} from './counts';
import {cellsOfRow} from './readRow';
import {remarksOf} from './remarks';
import {centred} from './typedRow';
import {createRowWriter} from './writeRow';

export interface ChartedPiece {
  /** Undefined in a pattern of one unnamed piece. */
  piece: string | undefined;
  chart: Chart;
  /** What the pattern calls yarn A, B and so on. */
  yarnNames: (string | null)[];
  /** Lines that say more than a chart can show, such as "Stuff firmly". */
  remarks: string[];
}

const LETTERS = Array.from({length: CHART_LIMITS.yarns}, (_, yarn) => yarnLetter(yarn));

/** Yarns that are called by letters keep them. Others take letters in the order that they are met. */
function yarnNamesOf(colours: (string | null)[]) {
  const met = [...new Set(colours)];
  const places = met.map(name => LETTERS.indexOf(name ?? 'A'));
  return places.includes(-1) ? met : LETTERS.slice(0, Math.max(...places) + 1);
}

const UNTURNED = /\b(?:(?:do not|don.t|without) turn|slide)/i;
const ELSEWHERE = /\b(?:below|spike|layers|thicknesses|(?:other|opposite) side)\b/i;

const isJoined = (row: WorkedRow) =>
  row.stitches()!.some(({role}) => role === 'join' || role === 'turning');

/** Whether the chart's steps turn, join and place their stitches as the pattern's rows do. */
function isWorkedAlike(chart: Chart, rows: WorkedRow[]) {
  const writer = createRowWriter(chart, 'us');
  return rows.every((row, y) => {
    if (ELSEWHERE.test(row.text)) return false;
    if (row.stitches()!.some(({into}) => into.kind === 'space' || into.kind === 'between'))
      return false;
    if (chart.worked === 'flat')
      return (
        !UNTURNED.test(row.text) && row.side !== (isWrongSide(chart, y + 1) ? 'right' : 'wrong')
      );
    const turns = /\bturn\b/i.test(row.text) && !UNTURNED.test(row.text);
    return !turns && (chart.craft === 'knit' || isJoined(row) !== writer.spirals(y));
  });
}

function chartOf(craft: Craft, steps: StepReading[], colours: readonly string[]) {
  const work = steps.flatMap(step => step.work());
  const rows = work.filter(each => each.kind === 'row');
  const [first] = rows;
  if (!first || rows.length > CHART_LIMITS.side) return null;
  if (rows.some(({unit}) => unit !== first.unit)) return null;
  // Stitches that are cast on or bound off between rows have no place on the grid.
  if (work.indexOf(rows.at(-1)!) - work.indexOf(first) >= rows.length) return null;
  const stitches = rows.map(row => row.stitches() ?? []);
  const opening = work.slice(0, work.indexOf(first) + 1).flatMap(each => each.stitches() ?? []);
  const inRing = opening.some(({into}) => into.kind === 'ring');
  // A piece that is picked up from another must not be given a cast-on of its own.
  const standsAlone =
    opening.some(({stitch, role}) => stitch === 'cast-on' || role === 'foundation') ||
    (work[0] !== first && opening[0]?.stitch === 'ch');
  if (!inRing && !standsAlone) return null;

  const yarnNames = yarnNamesOf(stitches.flat().map(({colour}) => colour));
  if (yarnNames.length > CHART_LIMITS.yarns) return null;
  const sided = rows.findIndex(({side}) => side !== null);
  const blank: Chart = {
    craft,
    worked: first.unit === 'row' ? 'flat' : inRing ? 'ring' : 'round',
    firstSide:
      sided < 0 || (rows[sided]!.side === 'right') === (sided % 2 === 0) ? 'right' : 'wrong',
    yarns: colours.slice(0, yarnNames.length),
    brackets: [],
    rows: [],
  };
  if (inRing && blank.worked === 'flat') return null;
  const drawn = stitches.map((row, y) =>
    cellsOfRow(row, isWrongSide(blank, y + 1), name => Math.max(0, yarnNames.indexOf(name))),
  );
  if (!drawn.every((row): row is string => typeof row === 'string' && row !== '')) return null;
  const width = Math.max(...drawn.map(row => row.length));
  if (width > CHART_LIMITS.side) return null;

  const chart = {...blank, rows: drawn.map(row => centred(row, width))};
  const spiral = craft === 'crochet' && chart.worked !== 'flat' && !rows.every(isJoined);
  if (spiral !== isSpiral(chart)) chart.spiral = spiral;
  const fits = countRows(chart).every(row => !row?.misfit);
  return fits && isWorkedAlike(chart, rows) ? {chart, yarnNames} : null;
}

/** The pieces of a pattern that a grid can show stitch for stitch, in yarns of these colours. */
export function chartPieces(
  instructions: Instructions,
  colours: readonly string[],
): ChartedPiece[] {
  const {craft, steps} = instructions;
  const readings = readSteps(instructions);
  return [...new Set(steps.map(({piece}) => piece))].flatMap(piece => {
    const own = readings.filter((_, at) => steps[at]!.piece === piece);
    const together = readings.indexOf(own.at(-1)!) - readings.indexOf(own[0]!) < own.length;
    const charted = together && chartOf(craft, own, colours);
    const remarks = charted && remarksOf(own, charted.chart, charted.yarnNames);
    return remarks ? {...charted, piece, remarks} : [];
  });
}
