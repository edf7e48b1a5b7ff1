import {isInstruction} from '../wording';

const withClass = (names: string) => names.split(' ').map(name => `.${name}`);

/** Never part of a pattern. Readers' comments quote rows, and struck-out text is an erratum. */
const NEVER_CONTENT = [
  'script, style, noscript, template, svg, iframe, object, select, textarea, button, dialog',
  'title, del, s, strike, #comments, #respond, #disqus_thread, [id^="comment-"]',
  ...withClass('comments comments-area comment-list commentlist comment-body comment-respond'),
  ...withClass('screen-reader-text sr-only visually-hidden pagenum headerlink'),
].join(', ');

/** Usually around the content, though some themes put the pattern itself in one. */
const SURROUNDINGS = [
  'nav, aside, footer, form, #sidebar, #footer, #secondary',
  '[role="navigation"], [role="complementary"], [role="contentinfo"], [role="dialog"]',
  '[class*="advert"], [class*="cookie-"], [class*="newsletter"], [class*="related-post"]',
  '[class*="share-"], [class*="breadcrumb"]',
  ...withClass('sidebar widget-area menu navbar footer site-footer site-header post-footer'),
  ...withClass('ad ads adsbygoogle adthrive-ad mv-ad-box ezoic-ad sharedaddy jp-relatedposts'),
].join(', ');

export const wordsOf = (element: Element | null) =>
  element?.textContent?.replace(/\s+/g, ' ').trim() ?? '';

const holdsPattern = (element: Element) =>
  element.matches('main, article') ||
  element.querySelector('main, .entry-content, .post-body') !== null ||
  [...element.querySelectorAll('p, li, td, b, strong')].some(
    part => isInstruction(wordsOf(part)) && wordsOf(part) !== wordsOf(part.querySelector('a')),
  );

/** Removes by name what is known to be clutter: article extractors silently lose rows. */
export function removeClutter(body: Element) {
  for (const element of body.querySelectorAll(NEVER_CONTENT)) element.remove();
  for (const element of body.querySelectorAll(SURROUNDINGS)) {
    if (!element.matches('html, body') && !holdsPattern(element)) element.remove();
  }
}
