import {photograph} from './photo/photograph';
import type {Subject} from './plan';
import {stage} from './staging/stage';

/** Raise it when a change here should make every cover count as stale. */
export const PICTURE_VERSION = 2;

const COVER_SIZE = 640;
const CLOSE_UP_STITCHES = 22;

/** A WebP of the finished thing. A draft is half the size and several times quicker. */
export async function renderCover(subject: Subject, {draft = false, size = COVER_SIZE} = {}) {
  const {strands, shot} = stage(subject);
  return photograph(strands, shot, {size: draft ? size / 2 : size, draft});
}

/** A WebP of the same thing, near enough to see how its stitches are made. */
export async function renderCloseUp(subject: Subject) {
  const {strands, shot} = stage(subject);
  return photograph(strands, {...shot, closeUp: CLOSE_UP_STITCHES}, {size: COVER_SIZE});
}
