import type {TextFieldProps} from '../ui';

type InputProps = Partial<TextFieldProps>;

const VERBATIM_INPUT: InputProps = {autoCapitalize: 'none', autoCorrect: false};

export const EMAIL_INPUT: InputProps = {
  ...VERBATIM_INPUT,
  icon: 'mail',
  inputMode: 'email',
};

/** Password managers pair a `username` field with the password field after it. */
export const USERNAME_INPUT: InputProps = {
  ...EMAIL_INPUT,
  autoComplete: 'username',
};

export const CURRENT_PASSWORD_INPUT: InputProps = {
  ...VERBATIM_INPUT,
  icon: 'lock',
  secureTextEntry: true,
  autoComplete: 'current-password',
};

export const NEW_PASSWORD_INPUT: InputProps = {
  ...CURRENT_PASSWORD_INPUT,
  autoComplete: 'new-password',
};

export const OWN_NAME_INPUT: InputProps = {
  icon: 'user',
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
};

/** For a field whose `onSubmitEditing` focuses the next one. */
export const NEXT_KEY: InputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
};
