import {crochetSymbol} from './crochetSymbols';
import {knitSymbol} from './knitSymbols';
import {drawn, polygon, type StitchSymbol} from './pen';
import type {StitchForm} from './stitch';
import {STITCHES} from './table';

/** The chart symbol of a stitch. A pattern's own stitch is a diamond. */
export function stitchSymbol(form: StitchForm): StitchSymbol {
  if (form.stitch === 'special')
    return drawn(polygon([0.5, 0.18], [0.8, 0.5], [0.5, 0.82], [0.2, 0.5]));
  return STITCHES[form.stitch].craft === 'knit' ? knitSymbol(form) : crochetSymbol(form);
}
