import {readFileSync} from 'node:fs';
import type {ErrorCode} from '@loopling/contract';
import {ConversionError, failAs} from '../../extraction/errors';
import {openPhoto} from '../../extraction/photo/intake';
import {cropOf, CROPS, loadBackbone} from './backbone';
import {judge, scoresOf, type Candidate, type Head} from './head';

const THREADS = 2;

const head: Head = JSON.parse(readFileSync(new URL('./head.json', import.meta.url), 'utf8'));
let featuresOf: Awaited<ReturnType<typeof loadBackbone>> | undefined;

export interface Task {
  path: string;
  modelDir: string;
  shortEdge?: number;
}

export type Outcome = {candidates: Candidate[]} | {failure: ErrorCode};

export default async function recognise({path, modelDir, shortEdge}: Task): Promise<Outcome> {
  try {
    const photo = await openPhoto(path, shortEdge);
    const crops = await Promise.all(CROPS.map(share => cropOf(photo, share))).catch(
      failAs('file_damaged'),
    );
    featuresOf ??= await loadBackbone(modelDir, THREADS);
    const {candidates, doubt} = judge(scoresOf(head, await featuresOf(crops)), head.threshold);
    return doubt ? {failure: doubt} : {candidates};
  } catch (error) {
    if (error instanceof ConversionError) return {failure: error.code};
    throw error;
  }
}
