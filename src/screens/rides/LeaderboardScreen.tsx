import { useState, type ReactNode } from 'react';
import { BOARD_LENGTH, BOARDS, type Board } from '../../../domain/rides/leaderboard';
import { BoardPage } from '../../components/rides/BoardPage';
import { OwnStanding } from '../../components/rides/OwnStanding';
import { Button, Column, Screen, Tabs } from '../../components/ui';
import { usePlatform } from '../../context/platform';
import { useHasAccess } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function LeaderboardScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { Pager } = usePlatform();
  const signedIn = useHasAccess('rider');
  const [board, setBoard] = useState<Board>('month');
  return (
    <Screen
      fixed
      title={t('rides.board.title')}
      subtitle={t('rides.board.method', { count: BOARD_LENGTH })}
      toolbar={
        <Tabs
          tabs={BOARDS.map(value => ({ value, label: t(`rides.board.${value}`) }))}
          value={board}
          onChange={setBoard}
        />
      }
      footer={
        signedIn ? (
          <OwnStanding board={board} />
        ) : (
          <Button
            look="tinted"
            label={t('rides.board.signIn')}
            onPress={() => go.navigate('SignIn')}
          />
        )
      }
    >
      <Pager
        index={BOARDS.indexOf(board)}
        onIndexChange={index => setBoard(BOARDS[index] ?? 'month')}
      >
        {BOARDS.map(page => (
          <Column key={page} fill collapsable={false}>
            <BoardPage board={page} shown={page === board} />
          </Column>
        ))}
      </Pager>
    </Screen>
  );
}
