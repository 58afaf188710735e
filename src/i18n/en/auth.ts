export const auth = {
  tagline: 'Log every visit, with or without signal.',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters.',
  name: 'Your name',
  nameHint: 'Shown on the visits that you log.',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password or first time here?',
  signUp: {
    title: 'Create an account',
    subtitle: 'One for all your companies',
    submit: 'Create account',
  },
  reset: {
    title: 'Set a password',
    emailTitle: 'We’ll email you a code',
    emailMessage:
      'If your company moved its records to Ronda, use the address that it has for you. Your past visits will be waiting.',
    sendCode: 'Send code',
    codeMessage:
      'If {{email}} has an account, we sent it a code. It works for 15 minutes.',
    noAccount: 'No code? Create an account',
    submit: 'Save and sign in',
  },
  code: {
    title: 'Check your email',
    label: '6-digit code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'New code sent',
  },
  expired: {
    title: 'Sign in again',
    heading: 'Your session has ended',
    message:
      'Your work is safe on this phone. It will send as soon as you sign in.',
    later: 'Not now',
    forgotPassword: 'Forgot password?',
  },
  wrongPassword: 'That isn’t your password.',
} as const;
