import type {Stitch} from './needle';

/** Holds both legs of a stitch some way below its head, where friction would keep real yarn. */
export const gripLegs = ({strand, loop: {head}}: Stitch, below: number) =>
  [strand.beads.walk(head[0]!, -below), strand.beads.walk(head.at(-1)!, below)].map(bead =>
    strand.grip(bead),
  );
