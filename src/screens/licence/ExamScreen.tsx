import type { ReactNode } from 'react';
import { ExamCard } from '../../components/licence/ExamCard';
import { ExamPaper } from '../../components/licence/ExamPaper';
import { ExamResult } from '../../components/licence/ExamResult';
import { Loaded, Note, Screen } from '../../components/ui';
import { useBank, useStudy } from '../../hooks/licence/useLicence';
import { useLocale } from '../../hooks/useLocale';

export function ExamScreen(): ReactNode {
  const { t } = useLocale();
  const source = useBank();
  const { sitting } = useStudy();
  if (sitting)
    return sitting.submittedAt === null ? (
      <ExamPaper sitting={sitting} />
    ) : (
      <ExamResult sitting={sitting} submittedAt={sitting.submittedAt} />
    );
  return (
    <Screen title={t('licence.title')}>
      <Loaded source={source} skeleton={[250]}>
        {bank => <ExamCard bank={bank} />}
      </Loaded>
      <Note text={t('licence.unofficial')} />
    </Screen>
  );
}
