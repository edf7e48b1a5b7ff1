import {describe, expect, it} from 'vitest';
import {checkPicture} from './check';
import {piecesOf, rowsOf} from './pieces';
import {pictureSchema} from './schema';
import {MOUSE, STRIP, subjectOf} from './test/subjects';

const ears = {piece: 'Ear', on: 'Head', at: [3, 90], pair: true};
const problemsWith = (ear, rest = {}) =>
  checkPicture(subjectOf(MOUSE, {parts: [{piece: 'Head'}, ear], ...rest}));

describe('checkPicture', () => {
  it('accepts a whole toy, and one piece with no block', () => {
    expect(problemsWith(ears)).toEqual([]);
    expect(checkPicture(subjectOf(STRIP))).toEqual([]);
  });

  it.each([
    [{...ears, at: [12, 90]}, ['parts', 1, 'at'], 'no row or round 12'],
    [{...ears, on: 'Body'}, ['parts', 1, 'on'], '"Body"'],
    [{...ears, on: 'Ear'}, ['parts', 1, 'on'], 'No earlier part'],
    [{...ears, piece: 'Tail'}, ['parts', 1, 'piece'], 'no piece "Tail"'],
    [{...ears, colour: 'C'}, ['parts', 1, 'colour'], 'no colour "C"'],
    [{...ears, pair: false}, ['parts'], 'makes 2 of "Ear" and the picture places 1'],
    [{...ears, ring: 2}, ['parts'], 'places 4'],
    [{piece: 'Ear'}, ['parts', 1], 'floats'],
  ])('refuses %j', (ear, path, words) => {
    expect(problemsWith(ear)).toContainEqual({path, message: expect.stringContaining(words)});
  });

  it('lets a hidden piece go unplaced', () => {
    expect(problemsWith({...ears, pair: false}, {hidden: ['ear']})).toEqual([]);
  });

  it('refuses a piece too large to draw', () => {
    const huge = STRIP.replace('20 sts', '400 sts').replace('15 cm', '200 cm');
    expect(checkPicture(subjectOf(huge))[0].message).toContain('at most');
  });

  it('has no room for a misspelt key', () => {
    expect(pictureSchema.safeParse({parts: [{piece: 'Ear', pairs: true}]}).success).toBe(false);
  });
});

describe('piecesOf', () => {
  it.each([
    ['15 cm', 30],
    ['4 inches', 20],
  ])('works a repeat until it measures %s', (length, count) => {
    const {instructions, gauge} = subjectOf(STRIP.replace('15 cm', length));
    const [{work}] = piecesOf(instructions, gauge);
    expect(
      rowsOf(work)
        .map(row => row.stitches()[0].stitch)
        .join(''),
    ).toBe('kp'.repeat(count / 2));
  });
});
