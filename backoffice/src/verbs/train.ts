import {writeFile} from 'node:fs/promises';
import {GRAPH, scoresOf, type Head} from '@loopling/server/recogniser';
import {calibrate, figuresOf} from '../training/calibrate';
import {photoExamples, renderedExamples} from '../training/examples';
import {fit} from '../training/fit';

export async function train(folder: string) {
  const photos = await photoExamples(folder);
  const renders = await renderedExamples();

  const {classes, heldOut} = fit([...photos, ...renders]);
  const trials = photos.map(({label}, at) => ({label, scores: heldOut[at]!}));
  const calibration = calibrate(trials);
  const scaled = (value: number) => Number((value * calibration.scale).toPrecision(4));
  const head: Head = {
    threshold: calibration.threshold,
    classes: classes.map(({label, bias, weights}) => ({
      label,
      bias: scaled(bias),
      weights: weights.map(scaled),
    })),
  };
  await writeFile(new URL('./head.json', GRAPH), JSON.stringify(head));

  const ofRenders = fit(renders);
  const unseen = photos.map(({label, features}) => ({
    label,
    scores: scoresOf(ofRenders, features),
  }));
  const rendersAlone = figuresOf(unseen, calibration).bestGuessRight;
  console.log(
    JSON.stringify({...calibration, ...figuresOf(trials, calibration), rendersAlone}, null, 2),
  );
}
