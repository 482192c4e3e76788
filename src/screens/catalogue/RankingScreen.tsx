import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  RANKING_LENGTH,
  RANKING_PERIODS,
  type RankingPeriod,
} from '../../../domain/catalogue/published';
import { groupDigits } from '../../../domain/core/figures';
import { ModelRow } from '../../components/catalogue/ModelRow';
import { Column, PagedList, Screen, Tabs, Txt } from '../../components/ui';
import { colors, space } from '../../constants/theme';
import { usePlatform } from '../../context/platform';
import { useRanking } from '../../hooks/catalogue/useModel';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

function Rank({ rank }: { rank: number }): ReactNode {
  return (
    <View style={[styles.rank, rank <= 3 && styles.podium]}>
      <Txt kind="figure" ink={rank <= 3 ? 'onAccent' : 'text'}>
        {rank}
      </Txt>
    </View>
  );
}

function RankingPage({ period, shown }: { period: RankingPeriod; shown: boolean }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const ranking = useRanking(period, shown);
  return (
    <PagedList
      source={ranking}
      empty={{
        icon: TrendingUp,
        title: t('catalogue.ranking.empty'),
        action: { label: t('catalogue.browse'), onPress: () => go.navigate('NewBikes') },
      }}
      renderItem={model => (
        <ModelRow
          model={model}
          badge={<Rank rank={model.rank} />}
          note={t('catalogue.ranking.views', {
            count: model.views,
            views: groupDigits(model.views),
          })}
        />
      )}
    />
  );
}

export function RankingScreen(): ReactNode {
  const { t } = useLocale();
  const { Pager } = usePlatform();
  const [period, setPeriod] = useState<RankingPeriod>('week');
  return (
    <Screen
      fixed
      title={t('catalogue.ranking.title')}
      subtitle={t('catalogue.ranking.method', { count: RANKING_LENGTH })}
      toolbar={
        <Tabs
          tabs={RANKING_PERIODS.map(value => ({ value, label: t(`catalogue.ranking.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <Pager
        index={RANKING_PERIODS.indexOf(period)}
        onIndexChange={index => setPeriod(RANKING_PERIODS[index] ?? 'week')}
      >
        {RANKING_PERIODS.map(page => (
          <Column key={page} fill collapsable={false}>
            <RankingPage period={page} shown={page === period} />
          </Column>
        ))}
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: space.sm,
    backgroundColor: colors.page,
  },
  podium: { backgroundColor: colors.accent },
});
