import type { TextInputProps } from 'react-native';
import type { Channel } from '../../../domain/accounts/signIn';

/** The keyboard and autofill for each kind of address. */
export const ADDRESS_INPUTS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
} satisfies Record<Channel, TextInputProps>;
