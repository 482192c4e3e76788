import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sitting } from '../../../domain/licence/exam';
import { colors, radii, TOUCH } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { Tap, Txt } from '../ui';

export function AnswerGrid({
  sitting,
  onPick,
}: {
  sitting: Sitting;
  onPick: (position: number) => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.grid}>
      {sitting.choices.map((choice, index) => (
        <Tap
          key={index}
          aria-label={t(choice === null ? 'licence.exam.cellBlank' : 'licence.exam.cellAnswered', {
            number: index + 1,
          })}
          onPress={() => onPick(index)}
          style={styles.target}
        >
          <View
            style={[
              styles.cell,
              choice !== null && styles.answered,
              index === sitting.position && styles.current,
            ]}
          >
            <Txt kind="figure" ink={choice === null ? 'soft' : 'onAccent'}>
              {index + 1}
            </Txt>
          </View>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  target: { width: '16.66%', height: TOUCH, padding: 3 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  answered: { backgroundColor: colors.accent },
  current: { borderWidth: 2, borderColor: colors.text },
});
