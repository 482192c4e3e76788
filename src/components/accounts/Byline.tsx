import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Profile } from '../../../domain/accounts/profile';
import { cityName } from '../../../domain/places/cities';
import { space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { showAge } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { RiderLink } from '../community/RiderLink';
import { Column, Inline, Txt } from '../ui';
import { Avatar } from './Avatar';

export interface BylineProps {
  author: Profile | null;
  at: number;
  children?: ReactNode;
}

export function Byline({ author, at, children }: BylineProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Inline>
      <RiderLink uid={author?.id} style={styles.rider}>
        <Avatar rider={author} />
        <Column fill>
          <Txt kind="label" numberOfLines={1}>
            {author?.displayName ?? t('accounts.formerRider')}
          </Txt>
          <Txt kind="caption" ink="soft">
            {dotted(author && cityName(language, author.city), showAge(at))}
          </Txt>
        </Column>
      </RiderLink>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  rider: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
