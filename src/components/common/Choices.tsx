import {View} from 'react-native';
import {AppText} from './AppText';
import {Chip} from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of a few, as a labelled row of pills. */
export function Choices<Value>({label, options, value, onChange}: ChoiceProps<Value>) {
  return (
    <View className="gap-2">
      <AppText variant="label" colour="muted">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
