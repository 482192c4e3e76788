import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Bank } from '../../../domain/licence/bank';
import { deadlineOf, EXAM } from '../../../domain/licence/exam';
import { colors, radii, tints } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import { useStudy } from '../../hooks/licence/useLicence';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { startExam } from '../../stores/study';
import { Button, Card, Column, Inline, Note, Txt } from '../ui';
import { Countdown } from './Countdown';

/** The exam's terms, and the way into it. */
export function ExamCard({ bank }: { bank: Bank }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const owner = useOwner();
  const { sitting } = useStudy();
  const running = sitting?.submittedAt === null;
  const enter = (): void => {
    startExam(owner, bank);
    go.navigate('Exam');
  };

  return (
    <Card gap="md" style={styles.card}>
      <LinearGradient colors={[tints.accent, colors.clear]} style={StyleSheet.absoluteFill} />
      <Inline spread wrap>
        <Txt kind="title" role="heading">
          {t('licence.exam.title')}
        </Txt>
        {running && <Countdown deadline={deadlineOf(sitting)} />}
      </Inline>
      <Inline>
        {(['questions', 'minutes', 'passMark'] as const).map(term => (
          <Column key={term} fill>
            <Txt kind="total">{EXAM[term]}</Txt>
            <Txt kind="caption" ink="soft">
              {t(`licence.exam.terms.${term}`)}
            </Txt>
          </Column>
        ))}
      </Inline>
      <Txt kind="caption" ink="soft">
        {t('licence.exam.clockRuns')}
      </Txt>
      {running || bank.questions.length >= EXAM.questions ? (
        <Button label={t(running ? 'licence.exam.resume' : 'licence.exam.start')} onPress={enter} />
      ) : (
        <Note
          tone="caution"
          text={t('licence.exam.tooFew', { needed: EXAM.questions, have: bank.questions.length })}
        />
      )}
      {sitting && !running && (
        <Button
          look="outline"
          label={t('licence.result.last')}
          onPress={() => go.navigate('Exam')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lead, overflow: 'hidden' },
});
