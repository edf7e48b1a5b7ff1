import {ConverterScreen} from '@screens/ConverterScreen';
import {EditPatternScreen} from '@screens/EditPatternScreen';
import {MyPatternsScreen} from '@screens/MyPatternsScreen';
import {OriginalScreen} from '@screens/OriginalScreen';
import {PatternScreen} from '@screens/PatternScreen';
import {ReviewScreen} from '@screens/ReviewScreen';

export const patternScreens = {
  Converter: {screen: ConverterScreen, linking: 'convert'},
  Review: {screen: ReviewScreen, linking: 'review/:conversionId'},
  MyPatterns: {screen: MyPatternsScreen, linking: 'my-patterns'},
  Pattern: {screen: PatternScreen, linking: 'patterns/:patternId'},
  EditPattern: {screen: EditPatternScreen, linking: 'patterns/:patternId/edit'},
  Original: {screen: OriginalScreen, linking: 'original/:id'},
};
