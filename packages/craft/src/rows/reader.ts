import {fabricOf} from './fabric';
import type {ReaderSettings, RowReader} from './reading';

export function createRowReader(_settings: ReaderSettings): RowReader {
  return {
    read: (_text, fabric, options) => ({
      kind: 'row',
      verdict: {kind: 'unchecked'},
      uses: null,
      makes: null,
      fabric: fabricOf(options?.printed ?? null, fabric.colour),
      stitches: () => null,
    }),
  };
}
