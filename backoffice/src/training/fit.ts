import type {Head, Scores} from '@loopling/server/recogniser';
import {inverse, Matrix, solve} from 'ml-matrix';
import type {Example} from './examples';

const RIDGE = 0.3;
/** The size of class for which the ridge is as given. A larger class's examples each count less. */
const USUAL_CLASS = 50;
/** How much of the fit each photographer may keep to themselves, out of the shared weights. */
const OWN_STYLE = 0.5;

/**
 * Ridge regression on one-hot labels, in its dual form. That form also gives, exactly and without
 * refitting, each example's scores from a head that never saw its photographer.
 */
export function fit(examples: Example[]): Pick<Head, 'classes'> & {heldOut: Scores[]} {
  const labels = [...new Set(examples.map(({label}) => label))].sort();
  const features = new Matrix(examples.map(example => [...example.features]));
  const means = features.mean('column');
  const scales = features
    .standardDeviation('column')
    .map(spread => spread * Math.sqrt(features.columns));
  features.subRowVector(means).divRowVector(scales);

  const kernel = features.mmul(features.transpose());
  examples.forEach(({label, group}, row) => {
    examples.forEach(
      (other, column) =>
        other.group === group && kernel.set(row, column, kernel.get(row, column) * (1 + OWN_STYLE)),
    );
    const classSize = examples.filter(other => other.label === label).length;
    kernel.set(row, row, kernel.get(row, row) + RIDGE * Math.sqrt(classSize / USUAL_CLASS));
  });
  const inverted = inverse(kernel);
  const targets = new Matrix(
    examples.map(example => labels.map(label => Number(label === example.label))),
  );
  const duals = inverted.mmul(targets);

  const heldOut: Scores[] = [];
  for (const group of new Set(examples.map(example => example.group))) {
    const rows = examples.flatMap((example, row) => (example.group === group ? row : []));
    const scores = targets
      .subMatrixRow(rows)
      .sub(solve(inverted.selection(rows, rows), duals.subMatrixRow(rows)));
    rows.forEach(
      (row, at) =>
        (heldOut[row] = labels.map((label, column) => ({label, score: scores.get(at, column)}))),
    );
  }

  const weights = duals.transpose().mmul(features).divRowVector(scales);
  const biases = weights.mmul(Matrix.columnVector(means));
  return {
    heldOut,
    classes: labels.map((label, row) => ({
      label,
      bias: -biases.get(row, 0),
      weights: weights.getRow(row),
    })),
  };
}
