import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, DOCK_HEIGHT, space } from '../../constants/theme';
import { RouteContext } from '../../context/route';
import { useCutOff, useRetry } from '../../hooks/data/useConnection';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from './IconButton';
import { Note } from './Note';
import { Column, Inline } from './Stack';
import { Txt } from './Txt';

export interface ScreenFrameProps {
  title?: string;
  subtitle?: string;
  /** Stands in place of the title. */
  heading?: ReactNode;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Stays under the title bar: tabs or filter chips. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls itself, as a list or a map does. */
  fixed?: boolean;
  /** Names what is shown, on a screen that turns pages. Each new one starts at the top. */
  page?: string;
  /** It needs no network, so it shows no offline banner. */
  worksOffline?: boolean;
  children: ReactNode;
}

/** The room that scrolling content leaves at its end for the home bar and the dock. */
export function useBottomClearance(): number {
  return (
    useSafeAreaInsets().bottom +
    space.lg +
    (use(RouteContext).topLevel ? DOCK_HEIGHT + space.lg : 0)
  );
}

function RetryBanner(): ReactNode {
  const { t } = useLocale();
  const retry = useRetry();
  if (!useCutOff()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Note
        tone="caution"
        icon={WifiOff}
        text={t('common.offline')}
        action={{ label: t('common.retry'), busy: retry.pending, onPress: retry.start }}
      />
    </View>
  );
}

export function Screen({
  title,
  subtitle,
  heading,
  actions,
  toolbar,
  footer,
  fixed,
  page,
  worksOffline,
  children,
}: ScreenFrameProps): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const insets = useSafeAreaInsets();
  const { topLevel } = use(RouteContext);
  const clearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <Inline style={styles.bar}>
        {!topLevel && (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={go.goBack} />
        )}
        <Column fill style={!topLevel && !heading && styles.title}>
          {heading ??
            (!!title && (
              <Txt kind={topLevel ? 'title' : 'subheading'} role="heading" numberOfLines={1}>
                {title}
              </Txt>
            ))}
          {!!subtitle && (
            <Txt kind="caption" ink="soft" numberOfLines={1} aria-live="polite">
              {subtitle}
            </Txt>
          )}
        </Column>
        {actions}
      </Inline>
      {!worksOffline && <RetryBanner />}
      {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {fixed ? (
        <Column fill>{children}</Column>
      ) : (
        <KeyboardAwareScrollView
          key={page}
          tabIndex={0}
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom: footer ? space.lg : clearance }}
        >
          <Column gap="lg" style={styles.content}>
            {children}
          </Column>
        </KeyboardAwareScrollView>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + space.row }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { minHeight: 64, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  title: { paddingLeft: space.xs },
  banner: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  toolbar: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.row,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
});
