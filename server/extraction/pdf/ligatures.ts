/** Stands for a glyph that the file draws but gives no letters for. It is nearly always a ligature. */
export const UNNAMED = '\ufffd';

const LIGATURES = ['fi', 'ff', 'fl', 'ti', 'tt', 'ft', 'ffi', 'ffl', 'tti'];

/** Parts of the words with a ligature that patterns use. */
const LIKELY_WORD = new RegExp(
  [
    '^(?:un)?fi(?:rst|n|ll|t|b|rm|v|ft|g|x)|specifi|modifi',
    '^off|^(?:st|c|p)uff(?:s|ed|ing|y)?$|^diff(?:er|ic)|^effect|^stiff|^(?:ru|wa)ffle',
    '^fl(?:at|ap|ip|ow|oat|oss|ex)',
    '^sti(?:tch|ll)|^ti(?:me|ght|es?$|ps?$)|^until|^conti|^multi|tion',
    '^(?:pa|ga|be|bu|ma)tte|^(?:bo|co|bu)tto|^atta|^little|^knitt(?:e|ing)',
    '^(?:le|li|so|cra|gi|shi)ft|^after',
  ].join('|'),
  'i',
);

/** Word's usual typeface comes out of some PDF printers with these letters for its ligatures. */
const MISNAMED: Record<string, string> = {Ɵ: 'ti', Ʃ: 'tt', Ō: 'ft', ƫ: 'tti'};

/** Spells ligatures out, so that "bind off" does not arrive as "bind o". */
export function spellLigatures(text: string) {
  const spelt = text
    .replace(/[ﬀ-ﬆ]/g, ligature => ligature.normalize('NFKC'))
    .replace(/[ƟƩƫ]|(?<=[a-z])Ō/g, letter => MISNAMED[letter] ?? letter);
  if (!spelt.includes(UNNAMED)) return spelt;
  return spelt.replace(/[a-z\ufffd]{2,}/gi, word => {
    const spellings = LIGATURES.map(letters => word.replace(UNNAMED, letters));
    return spellings.find(spelling => LIKELY_WORD.test(spelling)) ?? word;
  });
}
