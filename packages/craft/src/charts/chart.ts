import type {Craft} from '../pattern';
import type {Side} from '../steps';
import {cellOf, kindsIn, NO_STITCH} from './cells';
import {PALETTES, plainStitchOf} from './palette';

export const CHART_LIMITS = {
  side: 200,
  yarns: 8,
  brackets: 40,
  /** Stitches in a row, or rows, once every repeat is spread out. */
  worked: 1_000,
  undo: 50,
} as const;

/** `round` is a tube; `ring` is crochet that grows from a magic ring. */
export const WAYS_OF_WORKING = ['flat', 'round', 'ring'] as const;

export type Axis = 'rows' | 'columns';

/** Rows or columns, both ends included. */
export interface Band {
  axis: Axis;
  from: number;
  to: number;
}

/** A band that is worked `times` times in all. */
export interface Bracket extends Band {
  times: number;
}

/** Columns count from the left and rows from the bottom, both from 0. */
export interface Square {
  x: number;
  y: number;
}

/** All four edges are included. */
export interface Area {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** A piece as it looks from its right side. It is never changed in place. */
export interface Chart {
  craft: Craft;
  worked: (typeof WAYS_OF_WORKING)[number];
  /** The side that faces the maker on row 1 of flat work. */
  firstSide: Side;
  /** Whether crochet rounds run on without a join. Unless it is set, those of a ring do. */
  spiral?: boolean;
  /** Row 1 first, one character a cell: see `cells.ts`. */
  rows: readonly string[];
  /** The colours of yarns A, B and so on. */
  yarns: string[];
  brackets: Bracket[];
}

export const widthOf = ({rows}: Pick<Chart, 'rows'>) => rows[0]?.length ?? 0;

export const lengthAlong = (chart: Chart, axis: Axis) =>
  axis === 'rows' ? chart.rows.length : widthOf(chart);

export const wholeOf = (chart: Chart): Area => ({
  left: 0,
  right: widthOf(chart) - 1,
  bottom: 0,
  top: chart.rows.length - 1,
});

export const yarnLetter = (yarn: number) => String.fromCharCode(65 + yarn);

/** `number` counts the rows that are worked, from 1. */
export const isWrongSide = ({worked, firstSide}: Chart, number: number) =>
  worked === 'flat' && (number % 2 === 0) === (firstSide === 'right');

export const isSpiral = ({craft, worked, spiral}: Pick<Chart, 'craft' | 'worked' | 'spiral'>) =>
  craft === 'crochet' && worked !== 'flat' && (spiral ?? worked === 'ring');

/** The same chart where nothing differs, so that an idle edit is no undo step. */
export const withRows = (chart: Chart, rows: readonly string[]): Chart =>
  rows.length === chart.rows.length && rows.every((row, y) => row === chart.rows[y])
    ? chart
    : {...chart, rows};

/** Plain fabric, which adds up before anything is drawn on it. */
export function plainChart({
  width,
  height,
  ...rest
}: Pick<Chart, 'craft' | 'worked' | 'yarns'> & {width: number; height: number}): Chart {
  const row = cellOf(plainStitchOf(rest.craft), 0).repeat(width);
  return {...rest, firstSide: 'right', brackets: [], rows: new Array<string>(height).fill(row)};
}

/** The stitches and yarns that a chart uses. */
export function keyOf({craft, rows}: Chart) {
  const kinds = kindsIn(rows);
  return {
    stitches: PALETTES[craft].filter(each => kinds.some(({stitch}) => stitch === each)),
    yarns: [...new Set(kinds.flatMap(({stitch, yarn}) => (stitch.takesYarn ? yarn : [])))].sort(),
    hasGaps: rows.some(row => row.includes(NO_STITCH)),
  };
}
