import type {Technique} from '../../technique';
import {BACK_LOOP, FRONT_LOOP} from '../insert';
import {top} from '../places';
import {next} from '../pull';
import {type Kind, slipStitch} from '../stitches';
import {startRow} from '../swatch';
import {Crochet} from '../work';
import {NAMES, filmInRow, ofHeight} from './inRow';

const plain = (kind: Kind, summary: string): Technique => ({
  ...ofHeight(kind, NAMES[kind], summary),
  perform: () => filmInRow(kind),
});

const inBackLoop = (kind: Kind, summary: string): Technique => ({
  ...ofHeight(kind, `${NAMES[kind]} in the back loop`, summary),
  perform: () =>
    filmInRow(kind, {entry: BACK_LOOP, where: 'Go down into the V, under its far loop only.'}),
});

export const PLAIN_STITCHES: Record<string, Technique> = {
  sc: plain('sc', 'The short, firm stitch that most toys and cloths are made of.'),
  hdc: plain('hdc', 'A yarn over first makes a taller, softer stitch, closed in one pull.'),
  dc: plain(
    'dc',
    'The tall stitch of granny squares and blankets, worked off two loops at a time.',
  ),
  tr: plain('tr', 'Two yarn overs make a very tall, open stitch.'),
  'sc-blo': inBackLoop('sc', 'The unused front loops make a ridge, for ribbing and sharp corners.'),
  'hdc-blo': inBackLoop('hdc', 'Row after row, it makes a thick rib that stretches.'),
  'dc-blo': inBackLoop('dc', 'It draws a fine line across tall rows, and lets the fabric drape.'),
  'sc-flo': {
    ...ofHeight(
      'sc',
      'Single crochet in the front loop',
      'It tips the new row towards you, as at the brim of a hat.',
    ),
    perform: () =>
      filmInRow('sc', {entry: FRONT_LOOP, where: 'Go up into the V, under its near loop only.'}),
  },
  'sl-st': {
    ...ofHeight(
      'sc',
      'Slip stitch',
      'A stitch with no height, for joining and for moving along.',
      2,
    ),
    perform() {
      const work = startRow(new Crochet(), {ahead: 15});
      const script = () => {
        slipStitch(work, {}, top(4.5, 0, 2.5), [-2, 11.5, 2]);
        next(work);
      };
      return work.filmRepeat(5, script, 3);
    },
  },
};
