import { View } from 'react-native';

import { ChipRow, type ChipOption } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';

type LabelledChipsProps<Value> = {
  label: string;
  hint?: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice in a form, labelled as its text fields are. */
export function LabelledChips<Value>({
  hint,
  ...choice
}: LabelledChipsProps<Value>) {
  return (
    <View>
      <Text variant="label" aria-hidden>
        {choice.label}
      </Text>
      <ChipRow wrap {...choice} />
      {hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
