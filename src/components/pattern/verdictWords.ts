import type {LineReading} from '@loopling/craft';
import type {TFunction} from 'i18next';

/** "Round 7 makes 42 stitches; the pattern says 40." */
export function verdictWords(t: TFunction, {verdict, unit, from, stitches, size}: LineReading) {
  if (verdict?.kind === 'agreed' && stitches !== null)
    return t('patterns.verdict.agreedWith', {count: stitches});
  if (verdict?.kind !== 'disagreed') return t(`patterns.verdict.${verdict?.kind ?? 'unchecked'}`);

  const kind = unit ?? 'row';
  const name =
    from === null
      ? t(`patterns.verdict.${kind}.unnumbered`)
      : t(`patterns.verdict.${kind}.numbered`, {number: from});
  const row = size ? t('patterns.verdict.inSize', {row: name, size}) : name;
  switch (verdict.fault) {
    case 'makes':
      return t('patterns.verdict.makes', {row, count: verdict.makes, printed: verdict.printed});
    case 'uses':
      return t('patterns.verdict.uses', {row, count: verdict.uses, available: verdict.available});
    case 'repeat':
      return t('patterns.verdict.repeat', {row, ...verdict});
  }
}
