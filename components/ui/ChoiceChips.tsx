import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';

type ChoiceChipsProps<Value extends string> = {
  label: string;
  titlesByValue: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceChips<Value extends string>({
  label,
  titlesByValue,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  const choices = Object.keys(titlesByValue) as Value[];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={choice}
          role="radio"
          title={titlesByValue[choice]}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
