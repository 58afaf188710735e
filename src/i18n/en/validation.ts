export const validation = {
  tooLong: 'This is too long. Shorten it.',
  emailRequired: 'Enter an email address.',
  emailInvalid: 'Enter an email like name@example.com.',
  nameRequired: 'Enter a name.',
  passwordRequired: 'Enter your password.',
  codeIncomplete: 'Enter all 6 digits.',
  joinCodeIncomplete: 'A company code has 8 letters and digits.',
} as const;
