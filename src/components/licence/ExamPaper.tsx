import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useEffect, useState, type ReactNode } from 'react';
import { countBlanks, deadlineOf, type Sitting } from '../../../domain/licence/exam';
import { useOwner } from '../../hooks/accounts/useSession';
import { useLocale } from '../../hooks/useLocale';
import { askFirst, overlayStore } from '../../stores/overlays';
import { chooseInExam, submitExam, turnToQuestion } from '../../stores/study';
import { Button, IconButton, Meter, Screen, Sheet, Txt } from '../ui';
import { AnswerGrid } from './AnswerGrid';
import { Countdown } from './Countdown';
import { QuestionView } from './QuestionView';
import { Steps } from './Steps';

export function ExamPaper({ sitting }: { sitting: Sitting }): ReactNode {
  const { t } = useLocale();
  const owner = useOwner();
  const [sheetOpen, setSheetOpen] = useState(false);
  const { position, questions, choices } = sitting;
  const question = questions[position];
  const total = questions.length;
  const blanks = countBlanks(sitting);
  const progress = t('licence.answeredOf', { answered: total - blanks, total });

  // Time may run out while the rider is being asked whether to hand in.
  useEffect(() => () => overlayStore.setState({ question: null }), []);

  const turnTo = (to: number): void => {
    setSheetOpen(false);
    turnToQuestion(owner, to);
  };
  const handIn = {
    label: t('licence.exam.handIn'),
    onPress: (): void => {
      setSheetOpen(false);
      askFirst({
        title: t('licence.exam.handInNow'),
        text: blanks > 0 ? t('licence.exam.blanks', { count: blanks }) : t('licence.exam.final'),
        action: t(blanks > 0 ? 'licence.exam.handInAnyway' : 'licence.exam.seeScore'),
        destructive: blanks > 0,
        onConfirm: () => submitExam(owner),
      });
    },
  };

  return (
    <Screen
      title={t('licence.exam.title')}
      subtitle={progress}
      page={question?.id}
      actions={<Countdown deadline={deadlineOf(sitting)} />}
      toolbar={<Meter share={1 - blanks / total} />}
      footer={
        <Steps position={position} total={total} onTurn={turnTo} finish={handIn}>
          <IconButton
            icon={LayoutGrid}
            label={t('licence.exam.sheet')}
            onPress={() => setSheetOpen(true)}
          />
        </Steps>
      }
    >
      {question && (
        <QuestionView
          question={question}
          eyebrow={t('licence.questionOf', { number: position + 1, total })}
          choice={choices[position] ?? null}
          onChoose={choice => chooseInExam(owner, choice)}
        />
      )}
      {sheetOpen && (
        <Sheet title={t('licence.exam.sheet')} onClose={() => setSheetOpen(false)}>
          <Txt ink="soft">{progress}</Txt>
          <AnswerGrid sitting={sitting} onPick={turnTo} />
          <Button {...handIn} />
        </Sheet>
      )}
    </Screen>
  );
}
