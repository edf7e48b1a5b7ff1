import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {Material} from '../raster';
import {contactSheet} from './contactSheet';
import {renderCloseUp, renderCover} from './cover';
import {PROPS, ROUND_SHAPES, SHEET_SHAPES, TRIMS} from './schema';
import {stage} from './staging/stage';
import {boxOf} from './strands';
import {renderSwatch} from './swatch';
import {BALL, MOUSE, STRIP, subjectOf} from './test/subjects';

const mouse = (ear = {}) =>
  subjectOf(MOUSE, {
    parts: [{piece: 'Head'}, {piece: 'Ear', on: 'Head', at: [3, 90], pair: true, ...ear}],
  });

const isBlue = ({colour}) => colour[2] === 1;

/** The share of a picture that shows each yarn. */
async function sharesOf(image) {
  const pixels = await sharp(image).resize(64).removeAlpha().raw().toBuffer();
  const shares = {red: 0, blue: 0};
  for (let at = 0; at < pixels.length; at += 3) {
    if (pixels[at] > 2 * pixels[at + 2]) shares.red += 3 / pixels.length;
    if (pixels[at + 2] > 2 * pixels[at]) shares.blue += 3 / pixels.length;
  }
  return shares;
}

function expectSolid(subject) {
  const {strands} = stage(subject);
  expect(strands.every(({points}) => points.every(Number.isFinite))).toBe(true);
  expect(Math.max(...boxOf(strands).size)).toBeGreaterThan(3);
  expect(Math.max(...boxOf(strands).size)).toBeLessThan(150);
  return strands;
}

describe('stage', () => {
  it('stuffs a ball round', () => {
    const [width, height, depth] = boxOf(stage(subjectOf(BALL)).strands).size;
    expect(depth / width).toBeCloseTo(1, 1);
    expect(Math.abs(height / width - 1)).toBeLessThan(0.2);
  });

  it('sews a pair on evenly, at the round named', () => {
    const earsAt = round => {
      const {strands} = stage(mouse({at: [round, 90]}));
      const head = boxOf(strands.filter(strand => !isBlue(strand))).middle;
      return boxOf(strands.filter(isBlue)).middle.map((value, axis) => value - head[axis]);
    };
    expect(earsAt(3)[0]).toBeCloseTo(0, 0);
    expect(earsAt(3)[1]).toBeGreaterThan(2);
    expect(earsAt(10)[1]).toBeLessThan(-2);
  });

  it('sets both eyes on top of a pair of patches', () => {
    const text = `## Head\n\n${BALL}\n\n## Patch (make 2)\n\nRnd 1: 6 sc in a magic ring (6)`;
    const parts = [{piece: 'Head'}, {piece: 'Patch', on: 'Head', at: [6, 30], pair: true}];
    const {strands} = stage(subjectOf(text, {parts, face: {at: [6, 0], apart: 4}}));
    const [left, right] = strands.filter(({material}) => material === Material.polished);
    expect(Math.abs(left.points[2] - right.points[2])).toBeLessThan(0.2);
  });

  it.each([...ROUND_SHAPES, ...SHEET_SHAPES])(
    'gives rows, rounds or a chain the shape %s',
    shape => {
      for (const text of [
        STRIP,
        `## Strip\n\n${BALL}`,
        `## Strip\n\nCh 20.\nFasten off.\n\n## Ball\n\n${BALL}`,
      ]) {
        if (shape === 'sock' && text.includes('Ch 20')) continue;
        const hidden = text.includes('## Ball') ? ['Ball'] : [];
        expectSolid(subjectOf(text, {parts: [{piece: 'Strip', shape}], hidden, face: {}}));
      }
    },
  );

  it.each(TRIMS)('adds a %s in the colour asked for', trim => {
    for (const text of [STRIP, BALL]) {
      const trims = [
        {
          trim,
          colour: 'B',
          path: [
            [0, 0],
            [1, 1],
          ],
        },
      ];
      expect(expectSolid(subjectOf(text, {trims})).some(isBlue)).toBe(true);
    }
  });

  it.each(PROPS)('sets out a %s', prop => {
    for (const text of [STRIP, BALL]) {
      expect(expectSolid(subjectOf(text, {prop})).length).toBeGreaterThan(
        stage(subjectOf(text)).strands.length,
      );
    }
  });
});

describe('pictures', {timeout: 60_000}, () => {
  it('draws the same cover every time, in the colours of the instructions', async () => {
    const cover = await renderCover(mouse(), {draft: true});
    await renderCover(subjectOf(STRIP), {draft: true});
    expect(cover.equals(await renderCover(mouse(), {draft: true}))).toBe(true);
    expect(await sharp(cover).metadata()).toMatchObject({format: 'webp', width: 320, height: 320});
    const {red, blue} = await sharesOf(cover);
    expect(red).toBeGreaterThan(0.15);
    expect(blue).toBeGreaterThan(0.02);
  });

  it('fills a close-up and a zoomed swatch with fabric', async () => {
    const {instructions, colours} = subjectOf(STRIP);
    const swatch = await renderSwatch(instructions, {colours, zoom: 2, size: 96, seed: 4});
    expect((await sharesOf(swatch)).red).toBeGreaterThan(0.9);
    expect((await sharesOf(await renderCloseUp(subjectOf(STRIP)))).red).toBeGreaterThan(0.9);
  });

  it('refuses a picture that fails its check', async () => {
    await expect(renderCover(mouse({on: 'Body'}))).rejects.toThrow('No earlier part');
  });

  it('keeps the labels of a contact sheet as text', async () => {
    const image = await renderSwatch(subjectOf(STRIP).instructions, {size: 48});
    const sheet = await contactSheet([{image, label: 'Salt & <pepper>'}], {cell: 48});
    expect(await sharp(sheet).metadata()).toMatchObject({format: 'jpeg', width: 60});
  });
});
