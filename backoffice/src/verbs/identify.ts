import {resolve} from 'node:path';
import {RECIPES} from '@loopling/craft';
import {createRecogniser, fetchWeights} from '@loopling/server/recogniser';
import {MODEL_DIR} from '../catalogue/folders';

export async function identify(paths: string[]) {
  await fetchWeights(MODEL_DIR);
  const recogniser = createRecogniser({modelDir: MODEL_DIR, shortEdge: 1});
  for (const path of paths) {
    const answer = await recogniser.recognise(resolve(path)).then(
      ([best]) => ({...best, craft: RECIPES[best!.stitch].craft}),
      (error: Error & {code?: string}) => ({
        stitch: null,
        craft: null,
        confidence: 0,
        error: error.code ?? error.message,
      }),
    );
    console.log(JSON.stringify(answer));
  }
  await recogniser.close();
}
