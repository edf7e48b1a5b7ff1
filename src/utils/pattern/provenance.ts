import type {CataloguePattern, Pattern} from '@loopling/contract';
import {t} from 'i18next';

export const isFromCatalogue = (pattern: Pattern): pattern is CataloguePattern =>
  'photos' in pattern;

/** Where a pattern and its pictures come from, for its screen and its printed page. */
export function provenanceOf(pattern: Pattern) {
  if (isFromCatalogue(pattern))
    return t(pattern.photos > 0 ? 'library.checkedWithPhotos' : 'library.checked');
  const name = pattern.original?.name;
  return name ? t('patterns.detail.convertedFrom', {name}) : '';
}
