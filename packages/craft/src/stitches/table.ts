import {CROCHET_STITCHES} from './crochet';
import {defineStitches} from './define';
import {KNIT_STITCHES} from './knit';
import type {Stitch, StitchForm, StitchId} from './stitch';

export const STITCHES: Record<StitchId, Stitch> = {
  ...CROCHET_STITCHES,
  ...KNIT_STITCHES,
  ...defineStitches('crochet', {
    special: [
      'special',
      'special stitch',
      'Work it as the pattern describes.',
      {level: 'intermediate'},
    ],
  }),
};

/** The plain crochet stitches, shortest first: those whose names differ between US and UK terms. */
export const PLAIN_CROCHET: readonly StitchId[] = ['sc', 'hdc', 'dc', 'tr', 'dtr', 'trtr'];

const widthOf = ({cable}: StitchForm) => cable && cable.front + cable.back;

export const usesOf = (form: StitchForm): number =>
  form.uses ?? widthOf(form) ?? STITCHES[form.stitch].uses;

export const makesOf = (form: StitchForm): number =>
  form.makes ?? widthOf(form) ?? STITCHES[form.stitch].makes;
