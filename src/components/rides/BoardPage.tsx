import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { kilometres } from '../../../domain/core/figures';
import { cityName } from '../../../domain/places/cities';
import type { Board } from '../../../domain/rides/leaderboard';
import { colors, panel, space } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import { useBoard, type Placing } from '../../hooks/rides/useLeaderboard';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Avatar } from '../accounts/Avatar';
import { RiderLink } from '../community/RiderLink';
import { Column, PagedList, Txt } from '../ui';

function PlacingRow({ placing: { rank, author, userId, km } }: { placing: Placing }): ReactNode {
  const { t, language } = useLocale();
  const mine = userId === useOwner();
  const podium = rank <= 3;
  return (
    <RiderLink uid={author?.id} style={[styles.row, mine && styles.mine]}>
      <View style={[styles.rank, podium && styles.podium]}>
        <Txt kind="figure" ink={podium ? 'onAccent' : 'soft'}>
          {rank}
        </Txt>
      </View>
      <Avatar rider={author} />
      <Column fill>
        <Txt kind="label" numberOfLines={1}>
          {author?.displayName ?? t('accounts.formerRider')}
        </Txt>
        {author && (
          <Txt kind="caption" ink="soft">
            {cityName(language, author.city)}
          </Txt>
        )}
      </Column>
      <Txt kind="figure" ink={podium ? 'accent' : 'text'}>
        {kilometres(km, km < 1000 ? 1 : 0)}
      </Txt>
    </RiderLink>
  );
}

export function BoardPage({ board, shown }: { board: Board; shown: boolean }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <PagedList
      source={useBoard(board, shown)}
      skeleton={[56, 56, 56, 56, 56, 56]}
      empty={{
        icon: Trophy,
        title: t('rides.board.empty'),
        action: { label: t('rides.record'), onPress: () => go.navigate('Recorder') },
      }}
      renderItem={placing => <PlacingRow placing={placing} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    ...panel,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.row,
    paddingVertical: space.sm,
  },
  mine: { borderColor: colors.accent },
  rank: { minWidth: 26, alignItems: 'center', paddingVertical: 3, borderRadius: space.sm },
  podium: { backgroundColor: colors.accent },
});
