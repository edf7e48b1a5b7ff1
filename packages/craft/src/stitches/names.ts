import type {Terms} from '../pattern';
import type {Cable, StitchForm, StitchId} from './stitch';
import {makesOf, PLAIN_CROCHET, STITCHES, usesOf} from './table';

type Named = StitchForm & {role?: string};

const ROLE_NAMES: Record<string, string> = {turning: 'turning chain', join: 'slip stitch to join'};

const cableName = ({front, back, lean, purl}: Cable) =>
  `${front} over ${back} ${lean} ${purl ? 'purl ' : ''}cross`;

const isTogether = (stitch: StitchId) => stitch === 'k2tog' || stitch === 'p2tog';
const isSlipSlip = (stitch: StitchId) => stitch === 'ssk' || stitch === 'ssp';

function knitName(form: StitchForm, name: string): string {
  const uses = usesOf(form);
  if (form.cable) return cableName(form.cable);
  if (isTogether(form.stitch)) return name.replace('2', String(uses));
  if (isSlipSlip(form.stitch) && uses === 3) return `slip, ${name}`;
  if (makesOf(form) === 3) return name.replace('front and back', 'front, back and front');
  return name;
}

function crochetName(form: StitchForm, plainName: string): string {
  const name = form.post ? `${form.post} post ${plainName}` : plainName;
  if (!PLAIN_CROCHET.includes(form.stitch)) return name;
  const [uses, makes] = [usesOf(form), makesOf(form)];
  const kind = form.stitch === 'sc' && !form.post ? '' : `${name} `;
  if (uses === 1 && makes === 2) return `${kind}increase`;
  if (makes > 1) return `${makes} ${name} in one place`;
  if (uses === 2) return `${kind}decrease`;
  return uses > 2 ? `${name} ${uses} together` : name;
}

/** A stitch in a beginner's words: "increase", "single crochet in the back loop". */
export function stitchName(form: Named, terms: Terms): string {
  if (form.stitch === 'special' && form.special) return form.special;
  const byRole = form.role && ROLE_NAMES[form.role];
  if (byRole) return byRole;
  const {craft, name} = STITCHES[form.stitch];
  const words = [(craft === 'knit' ? knitName : crochetName)(form, name[terms])];
  if (form.loop) words.push(`${craft === 'knit' ? 'through' : 'in'} the ${form.loop} loop`);
  if (form.yarn) words.push(`with the yarn ${form.yarn === 'front' ? 'in front' : 'behind'}`);
  return words.join(' ');
}

function knitAbbreviation(form: StitchForm, short: string): string {
  const {cable, stitch} = form;
  if (cable)
    return `${cable.front}/${cable.back} ${cable.lean === 'left' ? 'L' : 'R'}${cable.purl ? 'P' : ''}C`;
  if (isTogether(stitch)) return short.replace('2', String(usesOf(form)));
  if (isSlipSlip(stitch) && usesOf(form) === 3) return `s${short}`;
  return short.endsWith('fb') && makesOf(form) === 3 ? `${short}f` : short;
}

/** A stitch as a pattern writes it, in a form that the reader reads back: "sc2tog", "2/2 LC". */
export function stitchAbbreviation(form: StitchForm, terms: Terms): string {
  if (form.stitch === 'special' && form.special) return form.special;
  const {craft, abbreviation} = STITCHES[form.stitch];
  if (craft === 'knit') {
    const yarn = form.yarn ? ` wyi${form.yarn[0]}` : '';
    return knitAbbreviation(form, abbreviation[terms]) + (form.loop ? ' tbl' : '') + yarn;
  }
  const post = form.post ? {front: 'FP', back: 'BP'}[form.post] : '';
  const together = usesOf(form) > 1 ? `${usesOf(form)}tog` : '';
  const loop = form.loop ? {front: ' FLO', back: ' BLO', third: ' in third loop'}[form.loop] : '';
  const short = post + abbreviation[terms] + together + loop;
  return makesOf(form) > 1 ? `${makesOf(form)} ${short} in next st` : short;
}
