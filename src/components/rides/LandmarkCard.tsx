import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupDigits } from '../../../domain/core/figures';
import { nameIn } from '../../../domain/core/language';
import { dayOf, MINUTE, startOfDay } from '../../../domain/core/time';
import { haversineKm, showDistance, type Point } from '../../../domain/places/geo';
import { isWithinReach, type Checkpoint } from '../../../domain/rides/route';
import { colors, radii, space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { showTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { Card, Column, Inline, Txt } from '../ui';

export interface LandmarkCardProps {
  landmark: Checkpoint;
  number: number;
  /** The day of the rider's latest check-in here. */
  stamp: string | undefined;
  position: Point | null;
  selected: boolean;
}

export function LandmarkCard({
  landmark,
  number,
  stamp,
  position,
  selected,
}: LandmarkCardProps): ReactNode {
  const { t, language } = useLocale();
  const today = stamp === dayOf(useNow(MINUTE));
  const here = position && isWithinReach(position, landmark);
  return (
    <Card role="listitem" style={[styles.card, (selected || here) && styles.selected]}>
      <Inline gap="row">
        <View style={[styles.number, !!stamp && styles.stamped]}>
          <Txt kind="figure" ink="onAccent">
            {number}
          </Txt>
        </View>
        <Column fill>
          <Txt kind="name">{nameIn(language, landmark)}</Txt>
          <Txt kind="caption" ink="soft">
            {dotted(
              position &&
                !here &&
                t('places.away', { distance: showDistance(haversineKm(position, landmark)) }),
              t('rides.checkIn.count', {
                count: landmark.checkInCount,
                shown: groupDigits(landmark.checkInCount),
              }),
            )}
          </Txt>
          {!!stamp && (
            <Txt kind="tag" ink="good">
              {today
                ? t('rides.checkIn.today')
                : t('rides.checkIn.on', { day: showTime(startOfDay(stamp), 'date') })}
            </Txt>
          )}
        </Column>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.row },
  selected: { borderColor: colors.accent },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.caution,
  },
  stamped: { backgroundColor: colors.good },
});
