import BookCheck from 'lucide-react-native/icons/book-check';
import { useState, type ReactNode } from 'react';
import type { BankQuestion } from '../../../domain/licence/question';
import { useOwner } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { addMarks } from '../../stores/study';
import { EmptyState, Meter, Screen } from '../ui';
import { QuestionView } from './QuestionView';
import { Steps } from './Steps';

export interface DrillProps {
  title: string;
  /** Read once, so that a round stays as it is while its answers change the marks. */
  questions: readonly BankQuestion[];
  from?: number;
  empty: { title: string; text: string };
}

/** A round of questions, each marked and explained as soon as it is answered. */
export function Drill({ title, questions, from = 0, empty }: DrillProps): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const owner = useOwner();
  const [round] = useState(questions);
  const [position, setPosition] = useState(from);
  const [choices, setChoices] = useState<Record<string, number>>({});
  const question = round[position];

  if (!question) {
    const right = round.filter(({ id, answerIndex }) => choices[id] === answerIndex).length;
    const summary = {
      title: t('licence.roundOver'),
      text: t('licence.roundScore', { right, wrong: Object.keys(choices).length - right }),
    };
    return (
      <Screen title={title}>
        <EmptyState
          icon={BookCheck}
          {...(round.length > 0 ? summary : empty)}
          action={{ label: t('licence.chooseTopic'), onPress: () => go.popTo('Licence') }}
        />
      </Screen>
    );
  }

  const choice = choices[question.id] ?? null;
  const choose = (chosen: number): void => {
    setChoices({ ...choices, [question.id]: chosen });
    addMarks(owner, { [question.id]: chosen === question.answerIndex });
  };
  return (
    <Screen
      title={title}
      page={question.id}
      toolbar={<Meter share={(position + 1) / round.length} />}
      footer={
        <Steps
          position={position}
          total={round.length}
          onTurn={setPosition}
          finish={{ label: t('common.done'), onPress: () => setPosition(round.length) }}
        />
      }
    >
      <QuestionView
        question={question}
        eyebrow={t('licence.questionOf', { number: position + 1, total: round.length })}
        choice={choice}
        onChoose={choice === null ? choose : undefined}
      />
    </Screen>
  );
}
