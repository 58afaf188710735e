export const companies = {
  title: 'Your companies',
  welcome: 'Welcome, {{name}}',
  emptyMessage:
    'Visits belong to a company. Start your own, or join the one that you work for.',
  chooseMessage: 'Choose the company to work in. You can switch at any time.',
  pendingMessage:
    'You’ll be let in here as soon as an admin approves your request.',
  noAccess: {
    title: 'You have no access to {{company}}',
    message:
      'Any visits that you sent stay with the company. To get in, ask one of its admins.',
  },
  addTitle: 'Add a company',
  current: 'Current',
  roleWithField: '{{role}} and field crew',
  switch: {
    title: 'Switch company',
    label: '{{company}}, {{role}}. Switch company',
    manage: 'Add or manage companies',
  },
  create: {
    title: 'Create company',
    description: 'Free. You’ll be its admin.',
    name: 'Company name',
    nameHint: 'Your customers see it on reports.',
    language: 'Main language',
    languageHint:
      'For reports and invitations. Each person still picks their own.',
  },
  join: {
    title: 'Ask to join',
    description: 'With the code from your office.',
    code: 'Company code',
    codeHint:
      '8 letters and digits. An admin of the company can give it to you.',
    submit: 'Send request',
    alreadyMember: 'You are already a member of this company.',
  },
  request: {
    waiting: 'Waiting for approval',
    cancel: 'Cancel request to {{company}}',
  },
  invitation: {
    title: 'Invitations',
    count_one: '1 invitation',
    count_other: '{{count}} invitations',
    role: 'Invited you as: {{role}}',
    accept: 'Accept',
    decline: 'Decline',
    declineTitle: 'Decline the invitation?',
    declineMessage:
      'To join {{company}} later, you’ll need a new invitation or its code.',
    hidden_one: 'You have an invitation',
    hidden_other: 'You have {{count}} invitations',
    hiddenMessage: 'Confirm your email to see who invited you.',
    verify: 'Confirm email',
    codeMessage:
      'To be sure that it’s you, we sent a code to {{email}}. It works for 15 minutes.',
    submit: 'Confirm',
  },
  leave: {
    action: 'Leave {{company}}',
    title: 'Leave {{company}}?',
    message:
      'Your visits stay with the company, under your name. To come back, an admin has to let you in.',
    confirm: 'Leave company',
  },
} as const;
