import type { TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** The keyboard and autofill that each kind of field needs. */
export const asEmail = {
  ...verbatim,
  inputMode: 'email',
  autoComplete: 'email',
} satisfies TextInputProps;

/** Password managers file a password under the field that is marked as the user name. */
export const asAccountEmail = { ...asEmail, autoComplete: 'username' } satisfies TextInputProps;

export const asPassword = {
  ...verbatim,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const asNewPassword = {
  ...asPassword,
  autoComplete: 'new-password',
  passwordRules: 'minlength: 10;',
} satisfies TextInputProps;

export const asFirstName = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'given-name',
} satisfies TextInputProps;
