import {AppText} from '@components/common';
import type {Instructions} from '@loopling/craft';
import type {Wording} from '@utils/learn/wording';
import {memo} from 'react';
import {Text, View} from 'react-native';

const LABEL = /^[^:.]{1,32}:/;

/** A few rows to read beside their video, after the stitches that they define. */
export const WrittenRows = memo(function WrittenRows({
  instructions: {abbreviations, notes, steps},
  say,
}: {
  instructions: Instructions;
  say: Wording;
}) {
  const lines = [
    notes,
    ...abbreviations.map(({term, meaning}) => `${term}: ${meaning}`),
    ...steps.flatMap(({piece, text}, at) => [
      piece && piece !== steps[at - 1]?.piece ? `${piece}:` : '',
      ...text.split('\n'),
    ]),
  ];
  return (
    <View className="gap-2">
      {lines
        .filter(Boolean)
        .map(say)
        .map((line, at) => (
          <AppText key={at}>
            <Text className="font-semibold">{LABEL.exec(line)?.[0]}</Text>
            {line.replace(LABEL, '')}
          </AppText>
        ))}
    </View>
  );
});
