import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts, radii, space, TOUCH } from '../../constants/theme';
import { useComposer } from '../../hooks/chat/useMessages';
import { useLocale } from '../../hooks/useLocale';
import { Column, Inline, Tap, Txt } from '../ui';

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useLocale();
  return <ComposerBox form={useComposer(threadId)} label={t('chat.message')} />;
}

/** A growing box with a Send button, for any form whose one field is `text`. */
export function ComposerBox({
  form,
  label,
}: {
  form: ReturnType<typeof useComposer>;
  label: string;
}): ReactNode {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const problem = fieldState.error?.message ?? form.problem;
  const blank = field.value.trim() === '';
  return (
    <Column gap="xs">
      {!blank && !!problem && (
        <Txt kind="caption" ink="bad" role="alert">
          {problem}
        </Txt>
      )}
      <Inline style={styles.row}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.dim}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          value={field.value}
          onChangeText={field.onChange}
          style={[styles.input, blank && styles.oneLine]}
        />
        <Tap aria-label={t('chat.send')} disabled={blank} onPress={form.submit} style={styles.send}>
          <SendHorizontal size={20} color={colors.onAccent} />
        </Tap>
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: TOUCH,
    maxHeight: 120,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.words,
    fontSize: 16,
    lineHeight: 22,
  },
  oneLine: { height: TOUCH },
  send: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
