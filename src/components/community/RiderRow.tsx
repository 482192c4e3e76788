import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cityName } from '../../../domain/places/cities';
import { panel, space } from '../../constants/theme';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useLocale } from '../../hooks/useLocale';
import { Avatar } from '../accounts/Avatar';
import { RiderName } from '../accounts/RiderName';
import { Column, Inline, Txt } from '../ui';
import { RiderLink } from './RiderLink';

/** `children` stand at its end, and may be a control. */
export function RiderRow({ uid, children }: { uid: string; children?: ReactNode }): ReactNode {
  const { language } = useLocale();
  const rider = useProfile(uid).data;
  return (
    <Inline style={styles.row}>
      <RiderLink uid={uid} style={styles.rider}>
        <Avatar rider={rider} />
        <Column fill>
          <RiderName uid={uid} kind="label" />
          {rider && (
            <Txt kind="caption" ink="soft">
              {cityName(language, rider.city)}
            </Txt>
          )}
        </Column>
      </RiderLink>
      <Column>{children}</Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { ...panel, paddingHorizontal: space.row },
  rider: { flex: 1, minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: space.row },
});
