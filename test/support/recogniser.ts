import {Refusal} from '../../server/http/refusal';

/** Always sees seed stitch, or fails with the code that `failure` is set to. */
export function fixedRecogniser() {
  const recogniser = {
    failure: null,
    async recognise() {
      if (recogniser.failure) throw new Refusal(recogniser.failure, 'It was told to fail.');
      return [
        {stitch: 'seed', confidence: 0.91},
        {stitch: 'garter', confidence: 0.05},
        {stitch: 'crochet-moss', confidence: 0.02},
      ];
    },
    close: async () => {},
  };
  return recogniser;
}
