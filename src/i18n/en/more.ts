export const more = {
  sections: {
    company: 'Company',
    account: 'You and this phone',
  },
  companies: 'Switch, create or join',
  settings: 'Language, account and sign-out',
} as const;
