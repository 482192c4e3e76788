import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { answeredWrongly } from '../../../domain/licence/bank';
import { ExamCard } from '../../components/licence/ExamCard';
import { TopicList } from '../../components/licence/TopicList';
import { EmptyState, Loaded, Note, Screen, TileGrid } from '../../components/ui';
import { useBank, useStudy } from '../../hooks/licence/useLicence';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { MERCHANT_ICONS } from '../../components/merchants/views';

export function LicenceScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const source = useBank();
  const bank = source.data;
  const { marks } = useStudy();

  return (
    <Screen title={t('licence.title')}>
      <Loaded source={source} skeleton={[250]}>
        {loaded => <ExamCard bank={loaded} />}
      </Loaded>
      <TileGrid
        tiles={[
          {
            icon: BookX,
            label: t('licence.wrong.tile'),
            count: answeredWrongly(bank?.questions ?? [], marks).length,
            onPress: () => go.navigate('WrongAnswers'),
          },
          {
            icon: ChartLine,
            label: t('licence.history.tile'),
            onPress: () => go.navigate('ExamHistory'),
          },
          { icon: Lightbulb, label: t('licence.tips.tile'), onPress: () => go.navigate('Tips') },
          {
            icon: CirclePlay,
            label: t('licence.lessons.tile'),
            onPress: () => go.navigate('Lessons'),
          },
          {
            icon: MERCHANT_ICONS.school,
            label: t('merchants.tiles.school'),
            onPress: () => go.navigate('Schools'),
          },
        ]}
      />
      {bank &&
        (bank.questions.length > 0 ? (
          <>
            <TopicList bank={bank} marks={marks} />
            <Note text={t('licence.unofficial')} />
          </>
        ) : (
          <EmptyState
            icon={BookOpen}
            title={t('licence.noQuestions')}
            text={t('licence.comeBack')}
            action={{ label: t('common.refresh'), onPress: () => void source.reload() }}
          />
        ))}
    </Screen>
  );
}
