import type { Route } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Gate } from '../components/accounts/Gate';
import { EmptyState, Screen } from '../components/ui';
import { RouteContext } from '../context/route';
import { useLocale } from '../hooks/useLocale';
import { forgetAllQueries } from '../stores/queries';
import type { Routes } from '../types/routes';
import { Dock, isTopLevel } from './Dock';
import { pathOf } from './links';
import { ROUTES } from './routes';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocale();
  // What was cached may be what the screen choked on.
  const onPress = (): void => void forgetAllQueries().then(() => resetErrorBoundary());
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crashed')}
        text={t('common.crashedHint')}
        action={{ label: t('common.retry'), onPress }}
      />
    </Screen>
  );
}

/** What surrounds every screen: its gate, a way out of a crash, and the dock on the top level. */
export function RouteFrame({
  route,
  children,
}: {
  route: Route<keyof Routes>;
  children: ReactNode;
}): ReactNode {
  const context = useMemo(
    () => ({ path: pathOf(route), topLevel: isTopLevel(route.name) }),
    [route],
  );
  const { access } = ROUTES[route.name];
  return (
    <RouteContext value={context}>
      <ErrorBoundary key={context.path} FallbackComponent={Crashed}>
        {access ? <Gate access={access}>{children}</Gate> : children}
      </ErrorBoundary>
      {context.topLevel && <Dock current={route.name} />}
    </RouteContext>
  );
}
