import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { REPORT_REASONS, type Target } from '../../../domain/community/report';
import { useBlocking, useHasBlocked, useReportForm } from '../../hooks/community/useSafety';
import { useLocale } from '../../hooks/useLocale';
import { askFirst } from '../../stores/overlays';
import { safetyStore, showConcern, type Concern } from '../../stores/safety';
import { ChoiceField, Row, RowGroup, Sheet, SubmitButton, TextField, Txt } from '../ui';

const close = (): void => showConcern(null);

function ReportForm({ target }: { target: Target }): ReactNode {
  const { t } = useLocale();
  const form = useReportForm(target, close);
  return (
    <>
      <Txt ink="soft">
        {t(target.targetType === 'message' ? 'safety.messageShown' : 'safety.anonymous')}
      </Txt>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('safety.reason')}
        options={REPORT_REASONS.map(value => ({ value, label: t(`safety.reasons.${value}`) }))}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('safety.note')}
        hint={t('safety.noteHint')}
      />
      <SubmitButton form={form} label={t('safety.send')} />
    </>
  );
}

function Menu({
  concern,
  setBlocked,
}: {
  concern: Concern;
  setBlocked: ReturnType<typeof useBlocking>;
}): ReactNode {
  const { t } = useLocale();
  const blocked = useHasBlocked(concern.authorId);
  const toggle = (): void => {
    const onConfirm = (): void => setBlocked(concern.authorId, !blocked);
    close();
    if (blocked) onConfirm();
    else
      askFirst({
        title: t('safety.blockQuestion'),
        text: t('safety.blockText'),
        action: t('safety.block'),
        destructive: true,
        onConfirm,
      });
  };
  return (
    <RowGroup>
      <Row
        icon={Flag}
        label={t(`safety.report.${concern.target.targetType}`)}
        onPress={() => showConcern({ ...concern, sheet: 'report' })}
      />
      <Row
        icon={Ban}
        destructive={!blocked}
        label={t(blocked ? 'safety.unblock' : 'safety.blockRider')}
        onPress={toggle}
      />
    </RowGroup>
  );
}

/** The one report sheet, and the menu that leads to it. */
export function SafetyHost(): ReactNode {
  const { t } = useLocale();
  const { concern } = useStore(safetyStore);
  const setBlocked = useBlocking();
  if (!concern) return null;
  return concern.sheet === 'menu' ? (
    <Sheet key="menu" title={t('safety.menu')} onClose={close}>
      <Menu concern={concern} setBlocked={setBlocked} />
    </Sheet>
  ) : (
    <Sheet
      key="report"
      tall
      title={t(`safety.report.${concern.target.targetType}`)}
      onClose={close}
    >
      <ReportForm target={concern.target} />
    </Sheet>
  );
}
