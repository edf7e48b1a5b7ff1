import {fetchWeights} from '@loopling/server/recogniser';
import {MODEL_DIR} from '../catalogue/folders';

export async function fetchModel() {
  console.log(JSON.stringify(await fetchWeights(MODEL_DIR)));
}
