import {toolSizeWords} from '@loopling/craft';
import {pictureUrl, type CatalogueItem, type PatternBody} from '@loopling/server/catalogue/items';
import {effortOf} from './effort';
import {finishedSize} from './measures';
import type {PatternFile} from './patternFile';
import {closeUpName, coverName} from './pictures';
import {abbreviationsOf, gaugeOf, keywordsOf, materialsOf} from './wording';
import {YARNS} from './yarns';

/** A pattern as it is published, with all that follows from its stitches worked out. */
export function patternItem(
  file: PatternFile,
  photoNames: string[] = [],
): CatalogueItem<PatternBody> {
  const {id, title, description, category, header} = file;
  const {instructions, ...drawing} = file.subject;
  const efforts = file.sized.map(size => effortOf(file, size));
  const {date, week} = header;
  return {
    kind: 'patterns',
    release: date ? new Date(date) : week === undefined ? undefined : {week},
    body: {
      ...instructions,
      id,
      source: 'catalog',
      ownerId: null,
      title,
      description,
      category,
      level: header.level,
      premium: header.premium,
      collectionIds: header.collections,
      keywords: keywordsOf(file),
      designer: '',
      copyright: '',
      minutes: efforts[0]!.minutes,
      materials: materialsOf(
        header,
        efforts.map(({metres}) => metres),
      ),
      yarnWeight: YARNS[header.yarn.weight].name,
      toolSize: toolSizeWords(header.craft, header.tool.mm, header.tool.type),
      gauge: gaugeOf(header),
      finishedSize: finishedSize(file).text,
      abbreviations: abbreviationsOf(file),
      imageUrls: [...photoNames, coverName(file), closeUpName(file)].map(pictureUrl),
      photos: photoNames.length,
      videoId: null,
      drawing,
    },
  };
}
