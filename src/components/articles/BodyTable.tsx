import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, panel, radii, space } from '../../constants/theme';

/** The first row is the header. A table too wide for the screen scrolls sideways. */
export function BodyTable({ rows }: { rows: ReactNode[][] }): ReactNode {
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.grow}>
      <View role="table" style={styles.grow}>
        {rows.map((cells, row) => (
          <View key={row} role="row" style={[styles.row, row === 0 && styles.header]}>
            {cells.map((cell, column) => (
              <View key={column} role={row === 0 ? 'columnheader' : 'cell'} style={styles.cell}>
                {cell}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { ...panel, flexGrow: 0, marginVertical: space.sm, borderRadius: radii.input },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  header: { borderTopWidth: 0, backgroundColor: colors.raised },
  cell: { width: 92, flexGrow: 1, padding: space.sm, paddingLeft: 10 },
});
