export const startVisit = {
  title: 'Start a visit',
  start: 'Start visit',
  startBlank: 'Start blank',
  changeTitle: 'Customer and site',
  chooseOrAdd: 'Choose or add',
  optional: 'Optional',
  company: {
    question: 'Which company is this visit for?',
    message: 'Only that company will see it. This can’t be changed later.',
    noFieldRole: 'You don’t log visits here',
  },
  forms: {
    title: 'Choose a form',
    search: 'Search forms',
    stepCount_one: '1 step',
    stepCount_other: '{{count}} steps',
    stepRange: '{{minCount}}–{{maxCount}} steps',
    emptyTitle: 'No forms yet',
    askAdmin:
      'Ask an admin of the company to publish one. It will show up here by itself.',
    allArchived: 'Every form is archived. Restore one or make a new one.',
    manage: 'Open forms',
  },
  update: {
    title: 'Update the app',
    message:
      'This form has questions that this version of Ronda can’t show. Update it from your app store. Your visits stay safe on this phone.',
  },
  customer: {
    search: 'Customer name',
    empty: 'Type a name to add the first customer.',
    required: 'Choose or add a customer.',
  },
  site: {
    search: 'Site name or address',
    empty: 'Type a name or an address to add this customer’s first site.',
    required: 'Choose or add a site.',
  },
  suggestions: {
    recent: 'Recent customers',
    nearby: 'Near you',
    sites: 'This customer’s sites',
  },
  lastVisit: {
    action: 'Start from my last visit',
    copies: 'Copies: {{answers}}',
    startsBlank: 'Results, readings and photos start blank.',
  },
} as const;
