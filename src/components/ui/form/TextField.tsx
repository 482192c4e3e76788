import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, space } from '../../../constants/theme';
import { useLocale } from '../../../hooks/useLocale';
import { IconButton } from '../IconButton';
import { Txt } from '../Txt';
import { fieldBox, FieldFrame, type FieldProps } from './Field';

export interface TextFieldProps<Typed extends FieldValues, Values>
  extends FieldProps<Typed, Values>, Omit<TextInputProps, 'style'> {
  unit?: string;
  figures?: boolean;
  /** Hides what is typed, with a button to show it. */
  secret?: boolean;
}

export function TextField<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  unit,
  figures,
  secret,
  ...input
}: TextFieldProps<Typed, Values>): ReactNode {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  // Half-typed text is not wrong yet.
  const error = focused && !formState.isSubmitted ? undefined : fieldState.error?.message;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          secret && styles.secret,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          secureTextEntry={secret && !revealed}
          autoCapitalize={secret ? 'none' : undefined}
          placeholderTextColor={colors.dim}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          style={[styles.input, figures && styles.figures, input.multiline && styles.multiline]}
          {...input}
        />
        {!!unit && (
          <Txt kind="caption" ink="soft">
            {unit}
          </Txt>
        )}
        {secret && (
          <IconButton
            bare
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.conceal' : 'common.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: fieldBox,
  secret: { paddingRight: 0 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.row,
    color: colors.text,
    fontFamily: fonts.words,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  figures: { fontFamily: fonts.figures },
  multiline: { minHeight: 140, lineHeight: 24, textAlignVertical: 'top' },
});
