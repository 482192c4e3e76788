import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import type { Preferences } from '../../../domain/accounts/profile';
import { NOTICE_KINDS } from '../../../domain/inbox/template';
import { usePreferences, useToggleMuted } from '../../hooks/accounts/usePreferences';
import { useAlertPermission } from '../../hooks/inbox/useAlerts';
import { useLocale } from '../../hooks/useLocale';
import { Column, Loaded, Row, RowGroup, SwitchRow, Txt } from '../ui';
import { KIND_ICONS } from './NoticeCard';

function KindSwitches({ preferences }: { preferences: Preferences }): ReactNode {
  const { t } = useLocale();
  const toggle = useToggleMuted(preferences);
  return NOTICE_KINDS.map(kind => (
    <SwitchRow
      key={kind}
      icon={KIND_ICONS[kind]}
      label={t(`inbox.kinds.${kind}`)}
      on={!preferences.mutedKinds.includes(kind)}
      onChange={() => toggle(kind)}
    />
  ));
}

export function NoticeSettings(): ReactNode {
  const { t } = useLocale();
  const permission = useAlertPermission();
  const source = usePreferences();
  return (
    <Column gap="sm">
      <RowGroup title={t('inbox.title')}>
        <Row icon={BellRing} label={t('inbox.permission')} onPress={permission.start} />
        <Loaded source={source} skeleton={[52]}>
          {preferences => <KindSwitches preferences={preferences} />}
        </Loaded>
      </RowGroup>
      <Txt kind="caption" ink="dim">
        {t('inbox.mutedHint')}
      </Txt>
    </Column>
  );
}
