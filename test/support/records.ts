import {randomUUID} from 'node:crypto';

export const at = seconds => new Date(Date.UTC(2025, 0, 1) + seconds * 1000).toISOString();

export const project = (fields = {}) => ({
  id: randomUUID(),
  updatedAt: at(0),
  userId: null,
  patternId: null,
  name: 'Striped scarf',
  state: 'active',
  stepIndex: 0,
  row: 0,
  stitch: 0,
  repeat: 0,
  resetRowOnRepeat: true,
  startedAt: at(0),
  ...fields,
});

export const patternText = (fields = {}) => ({
  title: 'Little ball',
  craft: 'crochet',
  terms: 'us',
  sizes: [],
  abbreviations: [],
  notes: '',
  steps: [
    {
      index: 0,
      text: 'Rnd 1: 6 sc in a magic ring (6)',
      targetRows: 1,
      targetStitches: 6,
      repeats: null,
      videoId: null,
    },
  ],
  designer: '',
  copyright: '',
  materials: [],
  yarnWeight: '',
  toolSize: '',
  gauge: '',
  finishedSize: '',
  ...fields,
});

export const pattern = (fields = {}) => ({
  ...patternText(),
  id: randomUUID(),
  updatedAt: at(0),
  source: 'converted',
  ownerId: null,
  category: 'other',
  level: 'beginner',
  minutes: 0,
  collectionIds: [],
  imageUrls: [],
  premium: false,
  publishedAt: at(0),
  ...fields,
});

export const change = (kind, body) => ({kind, id: body.id, updatedAt: body.updatedAt, body});
export const deletion = (kind, id, updatedAt) => ({kind, id, updatedAt, body: null});

/** Bytes that pass for a PDF at upload. */
export const pdfBytes = (size = 100) => Buffer.from('%PDF-1.7\n'.padEnd(size, 'x'));
