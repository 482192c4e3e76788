import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../../../constants/theme';
import { useLocale } from '../../../hooks/useLocale';
import { IconButton } from '../IconButton';
import { Column, Inline } from '../Stack';
import { Txt } from '../Txt';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Opens to full height. A sheet with a text field needs it, so that the keyboard covers nothing. */
  tall?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT = ['100%'];
const MOTION = { duration: 200 };

function Backdrop({ style }: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  return (
    <Pressable aria-hidden tabIndex={-1} onPress={() => close()} style={[style, styles.backdrop]} />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', onBack);
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      // An unmounted sheet still slides out and reports it, by when another may be open.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
      topInset={insets.top + space.lg}
      animationConfigs={MOTION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="row"
          style={[styles.content, { paddingBottom: insets.bottom + space.md }]}
        >
          <Inline style={styles.bar}>
            <Txt kind="subheading" role="heading" style={styles.title}>
              {title}
            </Txt>
            <IconButton bare icon={X} label={t('common.close')} onPress={onClose} />
          </Inline>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.lead,
    borderTopRightRadius: radii.lead,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  grip: { alignItems: 'center', paddingTop: 10, paddingBottom: space.xs },
  handle: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  content: { paddingHorizontal: space.gutter },
  bar: { marginRight: -space.row },
  title: { flex: 1 },
});
