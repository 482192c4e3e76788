import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SECOND } from '../../../domain/core/time';
import { colors, radii, space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { overlayStore } from '../../stores/overlays';
import { Button } from './Button';
import { Sheet } from './sheets/Sheet';
import { Inline } from './Stack';
import { Txt } from './Txt';

export function ToastHost(): ReactNode {
  const toast = useStore(overlayStore, state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => overlayStore.setState({ toast: null }),
      (toast.tone === 'bad' ? 6 : 3) * SECOND,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const Icon = toast.tone === 'bad' ? CircleAlert : CircleCheck;
  return (
    <View style={[styles.layer, { top: insets.top + 68 }]}>
      <Inline role="alert" style={styles.toast}>
        <View>
          <Icon size={18} color={colors[toast.tone]} />
        </View>
        <Txt kind="label" style={styles.text}>
          {toast.text}
        </Txt>
      </Inline>
    </View>
  );
}

export function ConfirmHost(): ReactNode {
  const { t } = useLocale();
  const question = useStore(overlayStore, state => state.question);
  if (!question) return null;

  const close = (): void => overlayStore.setState({ question: null });
  const confirm = (): void => {
    // The button can be hit again while the sheet slides out.
    if (overlayStore.getState().question !== question) return;
    close();
    question.onConfirm();
  };
  return (
    <Sheet title={question.title} onClose={close}>
      {!!question.text && <Txt ink="soft">{question.text}</Txt>}
      <Button
        look={question.destructive ? 'danger' : 'primary'}
        label={question.action}
        onPress={confirm}
      />
      <Button look="outline" label={t('common.notNow')} onPress={close} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.md,
    paddingVertical: space.row,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  text: { flexShrink: 1 },
});
