import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';
import { SECOND } from '../../../domain/core/time';
import {
  countBlanks,
  deadlineOf,
  EXAM,
  isPass,
  mistakesOf,
  type Sitting,
} from '../../../domain/licence/exam';
import { useOwner } from '../../hooks/accounts/useSession';
import { atHand } from '../../hooks/data/useLoad';
import { useBank, useStudy } from '../../hooks/licence/useLicence';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { GUEST } from '../../stores/session';
import { startExam } from '../../stores/study';
import { minutesAndSeconds } from '../../utils/minutesAndSeconds';
import { Button, Card, FactLines, Inline, Meter, Note, PagedList, Pill, Screen, Txt } from '../ui';
import { QuestionView } from './QuestionView';

function Keeping({ examId }: { examId: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const waiting = useStudy().unsent.some(sheet => sheet.examId === examId);
  if (useOwner() === GUEST)
    return (
      <Note
        text={t('licence.result.signInToKeep')}
        action={{ label: t('licence.result.signIn'), onPress: () => go.navigate('SignIn') }}
      />
    );
  if (waiting) return <Note text={t('licence.result.waiting')} />;
  return (
    <Button
      look="outline"
      label={t('licence.history.open')}
      onPress={() => go.navigate('ExamHistory')}
    />
  );
}

export function ExamResult({
  sitting,
  submittedAt,
}: {
  sitting: Sitting;
  submittedAt: number;
}): ReactNode {
  const { t } = useLocale();
  const owner = useOwner();
  const bank = useBank().data;
  const mistakes = useMemo(() => mistakesOf(sitting), [sitting]);
  const total = sitting.questions.length;
  const score = total - mistakes.length;
  const blanks = countBlanks(sitting);
  const tone = isPass(score) ? 'good' : 'bad';

  return (
    <Screen
      fixed
      title={t('licence.result.title')}
      footer={
        bank &&
        bank.questions.length >= EXAM.questions && (
          <Button label={t('licence.result.again')} onPress={() => startExam(owner, bank)} />
        )
      }
    >
      <PagedList
        source={atHand(mistakes)}
        header={
          <>
            {submittedAt >= deadlineOf(sitting) && (
              <Note tone="caution" text={t('licence.result.timeUp')} />
            )}
            <Card gap="md">
              <Inline spread wrap>
                <Txt kind="total" ink={tone}>{`${score} / ${total}`}</Txt>
                <Pill
                  tone={tone}
                  label={t(isPass(score) ? 'licence.result.passed' : 'licence.result.failed')}
                />
              </Inline>
              <Meter share={score / total} tone={tone} />
              <FactLines
                facts={[
                  { label: t('licence.result.passMark'), value: String(EXAM.passMark) },
                  { label: t('licence.result.wrong'), value: String(mistakes.length - blanks) },
                  { label: t('licence.result.blank'), value: String(blanks) },
                  {
                    label: t('licence.result.time'),
                    value: minutesAndSeconds((submittedAt - sitting.startedAt) / SECOND),
                  },
                ]}
              />
            </Card>
            <Keeping examId={sitting.id} />
            {mistakes.length > 0 && (
              <Txt kind="heading" role="heading">
                {t('licence.result.mistakes', { count: mistakes.length })}
              </Txt>
            )}
          </>
        }
        empty={{ icon: Trophy, title: t('licence.result.flawless') }}
        renderItem={mistake => (
          <Card>
            <QuestionView
              question={mistake}
              eyebrow={t('licence.questionOf', { number: mistake.number, total })}
              choice={mistake.choice}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
