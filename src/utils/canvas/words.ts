import {
  fromOtherSide,
  stitchName,
  type Chart,
  type ChartStitch,
  type Misfit,
  type RowCount,
  type Terms,
} from '@loopling/craft';
import type {TFunction} from 'i18next';

/** What a symbol asks for. In flat work that can depend on the side that faces the maker. */
export function meaningOf(t: TFunction, {code, form}: ChartStitch, {worked}: Chart, terms: Terms) {
  if (code === 'ch') return t('canvas.key.overSkip');
  const [name, other] = [stitchName(form, terms), stitchName(fromOtherSide(form), terms)];
  return worked === 'flat' && other !== name ? t('canvas.key.wrongSide', {name, other}) : name;
}

export const rowName = (t: TFunction, worked: Chart['worked'], count?: RowCount | null) =>
  count
    ? t(worked === 'flat' ? 'canvas.rows.row' : 'canvas.rows.round', {number: count.number})
    : t('canvas.rows.empty');

export const misfitWords = (t: TFunction, misfit: Misfit) =>
  misfit.kind === 'count' ? t('canvas.rows.misfit.count', misfit) : t('canvas.rows.misfit.edge');
