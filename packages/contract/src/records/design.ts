import {
  CHART_LIMITS,
  CRAFTS,
  PATTERN_LIMITS,
  refusalOf,
  unpackChart,
  WAYS_OF_WORKING,
  type SavedChart,
} from '@loopling/craft';
import {z} from 'zod';
import {idSchema} from '../fields';
import {stampedSchema} from './stamped';

export const DESIGN_LIMITS = {title: PATTERN_LIMITS.name, notes: PATTERN_LIMITS.text} as const;

const side = z.int().min(1).max(CHART_LIMITS.side);
const place = z.int().min(0);

const chartShape = {
  craft: z.enum(CRAFTS),
  worked: z.enum(WAYS_OF_WORKING),
  firstSide: z.enum(['right', 'wrong']),
  spiral: z.boolean().optional(),
  width: side,
  height: side,
  cells: z.array(z.array(z.string().max(400)).max(CHART_LIMITS.side)).max(CHART_LIMITS.side),
  yarns: z
    .array(z.string().regex(/^#[\da-f]{6}$/i))
    .min(1)
    .max(CHART_LIMITS.yarns),
  brackets: z.array(
    z.object({axis: z.enum(['rows', 'columns']), from: place, to: place, times: z.int().min(2)}),
  ),
  /** The piece that it shows, in a pattern of several. */
  piece: z.string().max(PATTERN_LIMITS.name).optional(),
};

const isWhole = z.refine<SavedChart>(
  chart => !refusalOf(chart.width, chart.height, chart.brackets) && unpackChart(chart) !== null,
  {when: ({issues}) => issues.length === 0, error: 'The cells or brackets do not fit the chart.'},
);

/** The chart that a pattern's steps were written from. */
export const pieceChartSchema = z.object(chartShape).check(isWhole);
export type PieceChart = z.infer<typeof pieceChartSchema>;

export const designSchema = stampedSchema
  .extend({
    ...chartShape,
    userId: idSchema.nullable(),
    title: z.string().min(1).max(DESIGN_LIMITS.title),
    notes: z.string().max(DESIGN_LIMITS.notes),
    /** The pattern that is written from it, which has the same id. */
    patternId: idSchema.nullable(),
  })
  .check(isWhole);
export type CanvasDesign = z.infer<typeof designSchema>;

export const designRecords = {design: designSchema};
