import {greatest} from '../layout/lists';
import {wordsOf} from './clutter';

const MOST_FOOTERS = 20;

const LONGEST_NOTICE = 200;

const metaOf = (page: Element, name: string) =>
  page
    .querySelector(`meta[property="${name}"], meta[name="${name}"]`)
    ?.getAttribute('content')
    ?.trim();

/** What a page says of itself, outside its content. */
export function aboutPage(page: Element) {
  // "footer *" would climb from every element, which is slow on a deeply nested page.
  const notices = [...page.querySelectorAll('footer, .footer, .copyright')]
    .slice(-MOST_FOOTERS)
    .flatMap(footer => [footer, ...footer.querySelectorAll('*')])
    .map(wordsOf)
    .filter(
      words => /©|\bcopyright\b/i.test(words) && words.length > 10 && words.length < LONGEST_NOTICE,
    );
  return {
    title: metaOf(page, 'og:title') || wordsOf(page.querySelector('title')),
    siteName: metaOf(page, 'og:site_name'),
    author: metaOf(page, 'author') || wordsOf(page.querySelector('a[rel~="author"]')),
    image: metaOf(page, 'og:image') || metaOf(page, 'twitter:image'),
    copyright: greatest(notices, notice => -notice.length),
  };
}

/** Blogs often give <h1> to the site's name, so the heading that the page's title quotes leads. */
export function titleHeadingOf(page: Element, title: string, siteName?: string) {
  const headings = [...page.querySelectorAll('h1, h2, h3')].filter(
    heading => wordsOf(heading) && wordsOf(heading) !== siteName,
  );
  const quoted = headings.filter(heading => {
    const words = wordsOf(heading).toLowerCase();
    return words.length > title.length / 5 && title.toLowerCase().startsWith(words);
  });
  return (
    headings.find(heading => heading.matches('.entry-title, .post-title')) ??
    quoted[0] ??
    headings.find(heading => heading.matches('main h1, article h1')) ??
    headings.find(heading => heading.matches('h1'))
  );
}

/** The first picture of the content that is not declared small. Lazy loaders keep it in data-src. */
export function firstPhotoOf(page: Element) {
  return [...(page.querySelector('article, main') ?? page).querySelectorAll('img')]
    .filter(image => !(parseInt(image.getAttribute('width') ?? '') < 200))
    .map(image => image.getAttribute('data-src') ?? image.getAttribute('src') ?? '')
    .find(address => address && !/^data:|logo|icon|avatar|\.(?:svg|gif)\b/i.test(address));
}
