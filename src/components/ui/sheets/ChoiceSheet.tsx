import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme';
import type { Option } from '../Tabs';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { Sheet } from './Sheet';

export interface ChoiceRowProps {
  label: string;
  detail?: string;
  chosen: boolean;
  onPress: () => void;
}

export function ChoiceRow({ label, detail, chosen, onPress }: ChoiceRowProps): ReactNode {
  return (
    <Tap role="radio" aria-checked={chosen} onPress={onPress} style={styles.row}>
      <Txt kind="label" ink={chosen ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Txt>
      {!!detail && (
        <Txt kind="caption" ink="soft">
          {detail}
        </Txt>
      )}
      {chosen && <Check size={18} color={colors.accent} />}
    </Tap>
  );
}

export interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const choose = (chosen: Value): void => {
    onClose();
    onChange(chosen);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => (
          <ChoiceRow
            key={option.label}
            label={option.label}
            chosen={option.value === value}
            onPress={() => choose(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  label: { flex: 1 },
});
