// Rough cues for laying text out. What a line means is for the reader in @loopling/craft to say.

const UNIT = String.raw`(?:rows?|rounds?|rnds?|rds?)`;
const LABEL = String.raw`(?:(?:${UNIT}|r)\.? ?\d+|(?:\d+(?:st|nd|rd|th)|next) ${UNIT}\b)`;
const RANGE = String.raw`(?: ?(?:[-–,&]|to|and) ?r?\d+)?`;

const STARTS_ROW = new RegExp(`^${LABEL}`, 'i');
const LABEL_ALONE = new RegExp(
  String.raw`^(?:${LABEL}${RANGE}(?: ?\(\w+\))? ?[.:)]?|\d+${RANGE}[.:)]|[•–-])$`,
  'i',
);
const COUNT_ALONE = /^(?:[([]\d+ ?[a-z]{0,8}\.?[)\]]|[=–-]? ?\d+ ?(?:sts?|stitches|sc)\.?)$/i;
const STITCH_WORK =
  /\b(?:\d*(?:sc|h?dc|sts)|[kp]\d+|ch ?\d+|(?:fasten|cast|bind) o(?:n|ff))\b|\(make \w+\)/i;
const CREDIT =
  /©|\(c\) ?\d{4}|\bcopyright\b|\ball rights reserved\b|\b(?:design(?:ed)?|pattern) by\b/i;

export const startsRow = (text: string) => STARTS_ROW.test(text);
export const isLabelAlone = (text: string) => LABEL_ALONE.test(text);
export const isCountAlone = (text: string) => COUNT_ALONE.test(text);
export const isCredit = (text: string) => CREDIT.test(text);
export const hasWord = (text: string) => /\p{L}{2}/u.test(text);
export const isInstruction = (text: string) =>
  startsRow(text) || isCountAlone(text) || STITCH_WORK.test(text);
