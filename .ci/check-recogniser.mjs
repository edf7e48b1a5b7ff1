// Sends photos through POST /identify to the real model, which `npm test` does not download.
import assert from 'node:assert/strict';
import {createRecogniser, fetchWeights} from '@loopling/server/recogniser';
import {BALL_PATTERN} from '../test/support/pdf';
import {photograph, printPage} from '../test/support/photo';
import {startTestServer} from '../test/support/server';
import {swatchPhoto} from '../test/support/swatchPhoto';

const modelDir = '.data/model';
await fetchWeights(modelDir);
const server = await startTestServer({recogniser: createRecogniser({modelDir})});
try {
  const {token} = await server.guest();
  const post = async (path, body) => (await server.call('POST', path, {token, body})).body;
  const identify = async photo => post('/identify', await post('/media', photo));

  assert.match(
    (await identify(await photograph(await printPage(BALL_PATTERN)))).code,
    /no_fabric|not_sure/,
  );
  const {stitch, confidence, identifyUsed} = await identify(await swatchPhoto('cable'));
  assert.deepEqual({stitch, identifyUsed}, {stitch: 'cable', identifyUsed: 1});
  console.log(
    `The real model refused a page of print, and named a cable at ${confidence.toFixed(2)}.`,
  );
} finally {
  await server.close();
}
