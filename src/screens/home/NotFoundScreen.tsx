import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components/ui';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title={t('home.deadLink')}
        text={t('home.deadLinkHint')}
        action={{ label: t('home.goHome'), onPress: () => go.popToTop() }}
      />
    </Screen>
  );
}
