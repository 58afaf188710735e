export const settings = {
  title: 'Settings',
  language: 'Language',
  account: 'Account',
  profile: 'Your account',
  phone: 'This phone',
  storage: 'Storage',
  version: 'Ronda {{version}}',
  name: {
    title: 'Change name',
    saved: 'Name changed',
  },
  password: {
    title: 'Change password',
    subtitle: 'Signs you out of other phones',
    current: 'Current password',
    saved: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You’ll need signal to sign in again.',
    unsentVisits_one: '1 visit hasn’t been sent',
    unsentVisits_other: '{{count}} visits haven’t been sent',
    unsentWork: 'Some changes or photos haven’t been sent',
    unsentMessage:
      'Unsent work stays on this phone, for you only, and sends when you sign in here again.',
  },
  deleteAccount: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    message:
      'Your email and password are erased, and you leave all your companies. Drafts on this phone are deleted. The visits that you sent stay with each company, under your name.',
    unsentMessage: 'Send your work first, so that none of it is lost.',
    blocked: 'Send your work first',
    submit: 'Delete my account',
  },
} as const;
