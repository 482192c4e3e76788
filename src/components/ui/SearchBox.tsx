import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radii, space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from './IconButton';
import { Inline } from './Stack';

export interface SearchBoxProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange, ...rest }: SearchBoxProps): ReactNode {
  const { t } = useLocale();
  return (
    <Inline style={styles.pill}>
      <Search size={18} color={colors.soft} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.dim}
        value={value}
        onChangeText={onChange}
        maxLength={60}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        style={styles.input}
        {...rest}
      />
      {value !== '' && (
        <IconButton bare icon={X} label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: 48,
    paddingLeft: space.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    color: colors.text,
    fontFamily: fonts.words,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
