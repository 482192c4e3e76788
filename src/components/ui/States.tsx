import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../../../domain/core/errors';
import { colors, panel, radii, space, tints } from '../../constants/theme';
import { useRetry } from '../../hooks/data/useConnection';
import { isWithdrawn, type Loadable } from '../../hooks/data/useLoad';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { errorText } from '../../utils/errorText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Txt } from './Txt';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon: Icon, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.state}>
      <View style={styles.disc}>
        <Icon size={28} color={colors.accent} strokeWidth={1.8} />
      </View>
      <Column gap="xs">
        <Txt kind="name" centered>
          {title}
        </Txt>
        {!!text && (
          <Txt ink="soft" centered>
            {text}
          </Txt>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

function ErrorState({ error, reload }: Pick<Loadable<unknown>, 'error' | 'reload'>): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const retry = useRetry();
  if (isWithdrawn(error)) {
    return (
      <EmptyState
        icon={SearchX}
        title={errorText(error)}
        action={{ label: t('common.goBack'), look: 'outline', onPress: go.goBack }}
      />
    );
  }
  const onPress = isRefusal(error, 'offline') ? retry.start : () => void reload();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.loadFailed')}
      text={errorText(error)}
      action={{ label: t('common.retry'), look: 'outline', busy: retry.pending, onPress }}
    />
  );
}

/** Blocks of these heights stand in for what is loading. */
function Skeleton({ heights = [124, 124, 124, 124] }: { heights?: readonly number[] }): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="row" role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={[styles.block, { height, opacity: 1 - index / (heights.length + 1) }]}
        />
      ))}
    </Column>
  );
}

export interface LoadedProps<Data> {
  source: Loadable<Data>;
  skeleton?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Shows data once there is any, and until then a skeleton or why it failed. */
export function Loaded<Data>({ source, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (source.data !== undefined) return children(source.data);
  return source.error ? <ErrorState {...source} /> : <Skeleton heights={skeleton} />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.md },
  disc: {
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tints.accent,
  },
  block: panel,
});
