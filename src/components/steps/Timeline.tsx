import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tracked } from '../../../domain/core/stateTable';
import { colors, radii, space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { PhotoGrid } from '../media/Gallery';
import { Column, Txt } from '../ui';
import type { ProgressView, ViewProps } from './stepsView';

/** What has happened, latest first, with each step's reason and photos. */
export function Timeline<Doc extends Tracked>({
  view,
  doc,
}: ViewProps<Doc, ProgressView<Doc>>): ReactNode {
  const { t } = useLocale();
  return (
    <View role="list" aria-label={t('steps.timeline')}>
      {[...doc.timeline].reverse().map((entry, index, { length }) => (
        <View key={entry.version} role="listitem" style={styles.entry}>
          <View style={styles.rail}>
            <View style={[styles.dot, index === 0 && styles.latest]} />
            {index < length - 1 && <View style={styles.line} />}
          </View>
          <Column fill gap="xs" style={index < length - 1 && styles.spaced}>
            <Txt kind="label">{t(view.event(entry.action))}</Txt>
            <Txt kind="caption" ink="dim">
              {dotted(t(view.side(entry.by)), showTime(entry.at, 'moment'))}
            </Txt>
            {!!entry.reason && (
              <Txt selectable ink="soft">
                {entry.reason}
              </Txt>
            )}
            <PhotoGrid urls={entry.photoUrls} />
          </Column>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.row },
  rail: { alignItems: 'center', paddingTop: 5, gap: 5 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.outline },
  latest: { backgroundColor: colors.accent },
  line: { flex: 1, width: 1, backgroundColor: colors.outline },
  spaced: { paddingBottom: space.md },
});
