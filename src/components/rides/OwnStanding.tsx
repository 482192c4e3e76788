import type { ReactNode } from 'react';
import { groupDigits, kilometres } from '../../../domain/core/figures';
import type { Board } from '../../../domain/rides/leaderboard';
import { useSetListed, useStandings } from '../../hooks/rides/useLeaderboard';
import { useLocale } from '../../hooks/useLocale';
import { Row, RowGroup, SwitchRow, Txt } from '../ui';

export function OwnStanding({ board }: { board: Board }): ReactNode {
  const { t } = useLocale();
  const { data, error, reload } = useStandings();
  const setListed = useSetListed();
  if (!data) {
    return (
      <RowGroup>
        <Row
          label={t('rides.board.mine')}
          value={t(error ? 'common.retry' : 'common.loading')}
          onPress={() => void reload()}
        />
      </RowGroup>
    );
  }
  const { rank, km } = data[board];
  return (
    <RowGroup>
      <Row
        label={
          rank === null
            ? t('rides.board.unranked')
            : t('rides.board.rank', { rank: groupDigits(rank) })
        }
        trailing={
          <Txt kind="price" ink="accent" testID="own-km">
            {kilometres(km, 1)}
          </Txt>
        }
      />
      <SwitchRow label={t('rides.board.listed')} on={data.all.listed} onChange={setListed.start} />
    </RowGroup>
  );
}
