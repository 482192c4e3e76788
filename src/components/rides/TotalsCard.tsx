import type { ReactNode } from 'react';
import { groupDigits } from '../../../domain/core/figures';
import { BOARDS } from '../../../domain/rides/leaderboard';
import { useStandings } from '../../hooks/rides/useLeaderboard';
import { useLocale } from '../../hooks/useLocale';
import { dotted } from '../../utils/text';
import { Card, Column, Inline, Txt } from '../ui';

/** The rider's kilometres, this month and in all. It holds its place while they load. */
export function TotalsCard(): ReactNode {
  const { t } = useLocale();
  const standings = useStandings().data;
  return (
    <Card>
      <Inline>
        {BOARDS.map(board => {
          const total = standings?.[board];
          return (
            <Column key={board} fill>
              <Txt kind="eyebrow" ink="accent">
                {t(`rides.board.${board}`)}
              </Txt>
              <Txt kind="total" maxFontSizeMultiplier={1.1}>
                {total ? groupDigits(total.km, total.km < 1000 ? 1 : 0) : '–'}
              </Txt>
              <Txt kind="caption" ink="soft">
                {dotted('km', total && t('rides.mine.count', { count: total.rides }))}
              </Txt>
            </Column>
          );
        })}
      </Inline>
    </Card>
  );
}
