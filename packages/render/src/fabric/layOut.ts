import type {Craft, Work} from '@loopling/craft';
import type {Cloth, ClothForm} from './cloth';
import {drawCrochet} from './crochet/draw';
import {crochet} from './crochet/hook';
import {drawKnitting} from './knit/draw';
import {knit} from './knit/needles';
import {passesOf} from './passes';
import {Pen} from './pen';
import {settle} from './settle';

/**
 * The yarn of one piece. Its stitches become a mesh of springs, the mesh settles into the shape
 * that the fabric would take, and each stitch is drawn where it came to rest.
 */
export function layOut(
  work: readonly Work[],
  {craft, form}: {craft: Craft; form: ClothForm},
): Cloth {
  const passes = passesOf(work, craft);
  const pen = new Pen(form);
  let courses;
  if (craft === 'knit') {
    const mesh = settle(knit(passes), form);
    drawKnitting(mesh, pen);
    courses = mesh.courses;
  } else {
    const mesh = settle(crochet(passes), form);
    drawCrochet(mesh, pen);
    courses = mesh.courses;
  }
  const rows = courses.flatMap(({row, girth, top}) => (row ? [{...row, width: girth, top}] : []));
  return {paths: pen.paths, rows, bounds: pen.bounds()};
}
