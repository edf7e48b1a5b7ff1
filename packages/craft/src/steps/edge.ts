import {fabricOf, type Fabric, type RowOptions, type RowReader, type RowReading} from '../rows';

/**
 * The working edge, and what else it may be. After a slip, either the printed total or the words
 * were wrong; after prose, the count may have changed unseen. A row is flagged only if it fits none.
 */
export interface Edge {
  fabric: Fabric;
  others: Fabric[];
}

const OTHERS_KEPT = 3;

const unknown = ({fabric}: Edge) => fabricOf(null, fabric.colour);

/** The count may have changed: it is trusted again only when a printed total bears it out. */
export const doubted = (edge: Edge): Edge => ({
  fabric: unknown(edge),
  others: [edge.fabric, ...edge.others].filter(({count}) => count !== null).slice(0, OTHERS_KEPT),
});

/** The count most likely holds, but not surely enough to blame a row that does not fit it. */
export const presumed = (edge: Edge): Edge => ({
  fabric: edge.fabric,
  others: [...edge.others.filter(({count}) => count !== null).slice(0, OTHERS_KEPT), unknown(edge)],
});

/** The pattern says how many stitches there are. */
export const counted = (edge: Edge, count: number): Edge => ({
  fabric:
    [edge.fabric, ...edge.others].find(fabric => fabric.count === count) ??
    fabricOf(count, edge.fabric.colour),
  others: [],
});

export const inColour = ({fabric, others}: Edge, colour: string | null): Edge => ({
  fabric: {...fabric, colour},
  others: others.map(other => ({...other, colour})),
});

const agrees = ({verdict}: RowReading) => verdict.kind === 'agreed';
const disagrees = ({verdict}: RowReading) => verdict.kind === 'disagreed';

export function workOn(
  edge: Edge,
  reader: RowReader,
  instruction: string,
  options: Required<RowOptions>,
): {reading: RowReading; edge: Edge} {
  const first = reader.read(instruction, edge.fabric, options);
  const others = edge.others.map(fabric => reader.read(instruction, fabric, options));
  const borneOut = options.printed !== null && (!agrees(first) || edge.fabric.count === null);
  let reading = first;
  if (disagrees(first) || borneOut) reading = others.find(agrees) ?? first;
  if (disagrees(reading)) reading = others.find(other => !disagrees(other)) ?? first;

  const {fabric} = reading;
  if (disagrees(reading)) {
    const asWritten = reader.read(instruction, edge.fabric, {...options, printed: null});
    const after = {
      fabric,
      others: [asWritten.fabric, edge.fabric].filter(({count}) => count !== null),
    };
    return {
      reading,
      edge: agrees(asWritten) ? {fabric, others: [asWritten.fabric]} : presumed(after),
    };
  }
  // A total that could not be checked may itself be the slip.
  if (options.printed !== null) {
    const after = {fabric, others: []};
    return {reading, edge: agrees(reading) ? after : presumed(after)};
  }
  const possible = others.filter(other => !disagrees(other) && other.fabric.count !== fabric.count);
  return {reading, edge: {fabric, others: possible.map(other => other.fabric)}};
}
