import {createRowReader, fabricOf} from '..';

export const crochet = {craft: 'crochet', terms: 'us'};
export const british = {craft: 'crochet', terms: 'uk'};
export const knit = {craft: 'knit', terms: 'us'};

export const readOn = (settings, before, text, options) =>
  createRowReader(settings).read(text, fabricOf(before), options);

/** Reads a piece from its start. A line is its text, or its text and printed total. */
export function follow(settings, unit, lines) {
  const reader = createRowReader(settings);
  let fabric = fabricOf(0);
  return lines.map(line => {
    const [text, printed] = [line].flat();
    const reading = reader.read(text, fabric, {unit, printed});
    fabric = reading.fabric;
    return reading;
  });
}

export const totals = readings =>
  readings.map(({verdict, makes}) => (verdict.kind === 'agreed' ? makes : verdict.kind));

/** Where the stitches of one kind go, as "space 3". */
export const placesOf = (reading, stitch) =>
  reading
    .stitches()
    .filter(one => one.stitch === stitch)
    .map(({into}) => `${into.kind} ${into.index ?? ''}`.trim());
