import type { ReactNode } from 'react';
import { answeredWrongly, resumePosition } from '../../../domain/licence/bank';
import { TOPICS } from '../../../domain/licence/question';
import { Drill } from '../../components/licence/Drill';
import { LoadedScreen } from '../../components/ui';
import { useBank, useStudy } from '../../hooks/licence/useLicence';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

export function PracticeScreen({ route }: ScreenProps<'Practice'>): ReactNode {
  const { t } = useLocale();
  const { marks } = useStudy();
  const topic = TOPICS.find(known => known === route.params.topic);
  const title = t(topic ? `licence.topics.${topic}` : 'licence.practice');
  return (
    <LoadedScreen title={title} source={useBank()}>
      {bank => {
        const questions = bank.questions.filter(question => question.topic === topic);
        return (
          <Drill
            title={title}
            questions={questions}
            from={resumePosition(questions, marks)}
            empty={{ title: t('licence.noQuestions'), text: t('licence.comeBack') }}
          />
        );
      }}
    </LoadedScreen>
  );
}

export function WrongAnswersScreen(): ReactNode {
  const { t } = useLocale();
  const { marks } = useStudy();
  const title = t('licence.wrong.title');
  return (
    <LoadedScreen title={title} source={useBank()}>
      {bank => (
        <Drill
          title={title}
          questions={answeredWrongly(bank.questions, marks)}
          empty={{ title: t('licence.wrong.none'), text: t('licence.wrong.noneHint') }}
        />
      )}
    </LoadedScreen>
  );
}
