import type { TextInputProps } from 'react-native';

/** The e-mail keyboard also has digits, so one field takes both kinds of login. */
export const LOGIN_FIELD_PROPS = {
    keyboardType: 'email-address',
    autoComplete: 'username',
    autoCapitalize: 'none',
    autoCorrect: false
} satisfies TextInputProps;

/** For a field whose `onSubmitEditing` focuses the next one without closing the keyboard. */
export const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } satisfies TextInputProps;
