import { useLinkTo } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { CASE_TABLE, decideCase, type ReportCase } from '../../../domain/community/report';
import { useLocale } from '../../hooks/useLocale';
import { OPEN_CASES } from '../../services/community/safety';
import { showAge } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { PhotoGrid } from '../media/Gallery';
import { Decision } from '../queue/Decision';
import { queueKind } from '../queue/queueKind';
import type { StepsView } from '../steps/stepsView';
import { Button, Card, Column, Inline, Note, Txt } from '../ui';
import { RiderRow } from './RiderRow';

const caseView: StepsView<ReportCase> = {
  table: CASE_TABLE,
  contract: decideCase,
  refresh: [['posts'], ['comments'], ['reviews'], ['listings'], ['profile']],
  status: status => `safety.status.${status}`,
  tones: { open: 'caution', actioned: 'bad', dismissed: 'soft' },
  buttons: {
    remove: { label: 'common.remove', look: 'refusal', warning: 'safety.queue.removeHint' },
    suspend: {
      label: 'safety.queue.suspend',
      look: 'refusal',
      warning: 'safety.queue.suspendHint',
    },
    dismiss: { label: 'safety.queue.dismiss', look: 'primary' },
  },
};

function CaseCard({ item }: { item: ReportCase }): ReactNode {
  const { t } = useLocale();
  const linkTo = useLinkTo();
  const { link } = item;
  return (
    <Card role="article">
      <Inline>
        <Column fill>
          <Txt kind="eyebrow" ink="accent">
            {dotted(t(`safety.kinds.${item.targetType}`), showAge(item.enteredAt))}
          </Txt>
          <Txt kind="name">{t('safety.queue.reports', { count: item.reportCount })}</Txt>
          <Txt kind="caption" ink="caution">
            {dotted(...item.reasons.map(reason => t(`safety.reasons.${reason}`)))}
          </Txt>
        </Column>
        {!!link && (
          <Button look="plain" label={t('safety.queue.open')} onPress={() => linkTo(link)} />
        )}
      </Inline>
      <RiderRow uid={item.authorId} />
      {item.targetType === 'rider' ? (
        <Note text={t('safety.queue.riderHint', { name: item.text })} />
      ) : (
        <Txt selectable>{item.text}</Txt>
      )}
      <PhotoGrid urls={item.photoUrls} />
      {item.notes.map(note => (
        <Note key={note} icon={Flag} text={note} />
      ))}
      {item.hidden && <Note tone="caution" icon={EyeOff} text={t('safety.queue.hidden')} />}
      <Decision view={caseView} doc={item} />
    </Card>
  );
}

export const reportQueue = queueKind({
  name: 'reports',
  label: 'safety.queue.tab',
  waiting: OPEN_CASES,
  Card: CaseCard,
});
