export const errors = {
  noConnection: 'No connection. Check your signal and try again.',
  unexpected: 'Something went wrong. Try again.',
  storageFull:
    'This phone’s storage is full. Free up some space and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: 'Your role doesn’t allow this. Ask an admin of the company.',
  notFound: 'This no longer exists, or you no longer have access to it.',
  invalidRequest:
    'Some of the information wasn’t accepted. Check it and try again.',
  limitExceeded:
    'This is more than Ronda can take at once. Make it smaller and try again.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
  serverError: 'Ronda is having trouble right now. Try again in a moment.',
  invalidCredentials: 'Wrong email or password.',
  emailTaken:
    'This email already has an account. Sign in, or set a new password.',
  passwordTooShort: 'Use at least 8 characters.',
  passwordTooLong:
    'That password is too long. Use up to 72 characters, or fewer with accents or emoji.',
  invalidCode:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  invalidJoinCode: 'No company has that code. Check it with your office.',
  alreadyMember: 'This person is already a member of the company.',
  lastAdmin: 'A company needs an admin. Make someone else an admin first.',
  trialUsed: 'You have already used your free trial.',
  subscriptionRequired:
    'Your subscription had ended when this visit was started. Renew to send it.',
  accessEnded:
    'Your access to this company has ended. Ask an admin to let you back in.',
  missingDependency: 'This is waiting for an earlier change to be sent.',
  versionConflict:
    'Another admin published this form first. Review your draft and publish it again.',
  invalidForm: 'This form has errors. Fix them and publish again.',
  checksumMismatch: 'The file was damaged on the way. Try again.',
  unsupportedFile: 'Ronda can’t read this kind of file.',
  unbalancedQuote:
    'A quotation mark in this file is never closed. Open the file in Excel, save it again and retry.',
  fileTooLarge: 'This file is too large.',
} as const;
