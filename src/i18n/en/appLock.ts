export const appLock = {
  title: 'App lock',
  descriptions: {
    face: 'Asks for your face when Ronda opens, and after a minute away.',
    fingerprint:
      'Asks for your fingerprint when Ronda opens, and after a minute away.',
    iris: 'Scans your eyes when Ronda opens, and after a minute away.',
  },
  notEnrolled:
    'First set up face or fingerprint unlock in your phone’s settings, and let Ronda use it.',
  confirmPrompt: 'Confirm that it’s you',
  unlockPrompt: 'Unlock Ronda',
  lockedTitle: 'Ronda is locked',
  lockedMessage: 'Your work is right where you left it.',
  unlock: 'Unlock',
  failed:
    'The phone couldn’t confirm that it’s you. Try again, or use its passcode.',
  usePassword: 'Sign out and use my password',
} as const;
