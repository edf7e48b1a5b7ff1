import {describe, expect, it} from 'vitest';

import {createRowReader, fabricOf} from '../rows';
import {makesOf, stitchAbbreviation, STITCHES, stitchName, stitchSymbol, usesOf} from '.';

const all = Object.values(STITCHES);
const cable = {stitch: 'cable', cable: {front: 3, back: 1, lean: 'right', purl: true}};

describe('the stitch table', () => {
  it('pairs each leaning stitch with one that leans the other way', () => {
    for (const {lean, mirror} of all.filter(stitch => stitch.lean))
      expect(STITCHES[mirror].lean).toBe(lean === 'left' ? 'right' : 'left');
  });

  it.each(['crochet', 'knit'])('draws every %s stitch differently', craft => {
    const symbols = all
      .filter(stitch => stitch.craft === craft)
      .map(({id}) => JSON.stringify(stitchSymbol({stitch: id})));
    expect(new Set(symbols).size).toBe(symbols.length);
    expect(symbols.join()).not.toMatch(/NaN|Infinity/);
  });

  it('draws a cable across its stitches', () => {
    expect(stitchSymbol(cable).cells).toBe(4);
  });

  it('names stitches for a beginner', () => {
    expect(stitchName({stitch: 'sc', makes: 2}, 'us')).toBe('increase');
    expect(stitchName({stitch: 'sc', loop: 'back'}, 'uk')).toBe('double crochet in the back loop');
    expect(stitchName({stitch: 'k2tog', uses: 3}, 'us')).toBe('knit 3 together');
  });

  it.each(['us', 'uk'])('writes abbreviations that read back in %s terms', terms => {
    const worked = all.filter(
      ({id, makes}) => makes > 0 && !['ch', 'cable', 'cast-on', 'pick-up', 'special'].includes(id),
    );
    const varied = [
      cable,
      {stitch: 'dc', post: 'back', uses: 2},
      {stitch: 'hdc', makes: 3, loop: 'front'},
      {stitch: 'slip', yarn: 'front'},
    ];
    for (const form of [...worked.map(({id}) => ({stitch: id})), ...varied]) {
      const reader = createRowReader({craft: STITCHES[form.stitch].craft, terms});
      expect(
        reader.read(stitchAbbreviation(form, terms), fabricOf(usesOf(form))).stitches(),
      ).toMatchObject([{...form, makes: makesOf(form)}]);
    }
  });
});
