import {DESIGN_LIMITS, designSchema} from '@loopling/contract';
import {CHART_LIMITS} from '@loopling/craft';
import {z} from 'zod';
import {typedCount} from '../typedNumbers';

const {craft, worked, firstSide, spiral, notes} = designSchema.shape;
const title = z.string().trim().min(1).max(DESIGN_LIMITS.title);
const side = typedCount(1, CHART_LIMITS.side);

export const sizeForm = z.object({width: side, height: side});
export const newChartForm = sizeForm.extend({title, craft, worked});
export const detailsForm = z.object({title, notes, worked, firstSide, spiral});
export const repeatForm = z.object({times: typedCount(1, CHART_LIMITS.worked)});

export type NewChart = z.output<typeof newChartForm>;
export type DesignDetails = z.output<typeof detailsForm>;
