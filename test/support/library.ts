import {publishCatalogue} from '@loopling/server/catalogue';
import {buildCatalogue} from '../../backoffice/src/catalogue/build';
import {CONTENT, patternPaths} from '../../backoffice/src/catalogue/folders';

export const FIRST_LINE = 'Rnd 1: With A, 6 sc in a magic ring. (6)';

let built;

/** Publishes a real pattern under other names, each with the fields given, and some collections. */
export async function publishCopies(server, copies, collections = []) {
  const paths = patternPaths(CONTENT).filter(path => path.endsWith('bramble-bear.md'));
  const {items, files} = await (built ??= buildCatalogue(CONTENT, paths));
  const {body} = items.find(({kind}) => kind === 'patterns');
  const [cover] = body.imageUrls;
  const patterns = copies.map(({release, reword = text => text, ...fields}) => ({
    kind: 'patterns',
    release,
    body: {
      ...body,
      id: fields.title.toLowerCase().replaceAll(' ', '-'),
      imageUrls: [cover, cover],
      steps: body.steps.map(step => ({...step, text: reword(step.text)})),
      ...fields,
    },
  }));
  const runs = collections.map(({id, ...fields}) => ({
    kind: 'collections',
    body: {id, season: id, title: id, description: 'Things for the time of year.', ...fields},
  }));
  await publishCatalogue(server.context, {items: [...patterns, ...runs], files});
}

/** A pattern of every category, level, craft and length. Advanced ones are premium. */
export const EVERY_KIND = ['amigurumi', 'home', 'wearable', 'gift']
  .flatMap(category =>
    ['beginner', 'intermediate', 'advanced'].flatMap(level =>
      ['crochet', 'knit'].flatMap(craft =>
        [10, 11].map(minutes => ({category, level, craft, minutes, premium: level === 'advanced'})),
      ),
    ),
  )
  .map((fields, at) => ({...fields, title: `Design ${100 + at}`}));
