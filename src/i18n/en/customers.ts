export const customers = {
  add: 'Add customer',
  addFirst: 'Add the first customer',
  edit: 'Edit customer',
  search: 'Search customers',
  emptyTitle: 'No customers yet',
  emptyMessage: 'Add them here, or let the crew add them as they start visits.',
  picker: {
    add: 'Add “{{name}}”',
    nearMatches: 'Already on the list. Is it one of these?',
  },
  fields: {
    name: 'Customer name',
    contactName: 'Contact person',
    phone: 'Phone',
    email: 'Email',
    siteName: 'Site name',
    siteNameExample: 'Lot, building or job name',
    address: 'Address',
  },
  contact: {
    call: 'Call',
    mail: 'Send email',
    noApp: 'This phone has no app for that.',
  },
  nextStep: {
    title: 'Next step',
    overdue: 'Was due {{date}}',
    closedBy: 'It stays open until the next “{{title}}” is logged.',
  },
  sites: {
    title: 'Sites',
    add: 'Add site',
    edit: 'Edit site',
  },
  location: {
    title: 'Location',
    none: 'No location',
    hint: 'With one, Ronda suggests this site to crews nearby.',
    useCurrent: 'I’m here: use my location',
    remove: 'Remove location',
    unavailable:
      'No precise location. Allow Ronda to use it, or try again outdoors.',
  },
  visits: {
    all: 'Visits',
    own: 'Your visits',
    emptyTitle: 'No visits yet',
    emptyMessage: 'Visits to this customer show up here, newest first.',
  },
  merge: {
    description: 'For a customer that was added twice',
    chooseHint: '“{{source}}” will be merged into it.',
    confirmTitle: 'Merge “{{source}}” into “{{target}}”?',
    confirm: 'Merge',
    done: 'Merged into “{{target}}”',
    customer: {
      action: 'Merge into another customer',
      choose: 'Which customer stays?',
      empty: 'There is no other customer.',
      confirmMessage:
        'Its sites and visits move to “{{target}}”. Its name is not kept, and its contact details only fill in blanks. This can’t be undone.',
    },
    site: {
      action: 'Merge into another site',
      choose: 'Which site stays?',
      empty: 'This customer has no other site.',
      confirmMessage:
        'Its visits move to “{{target}}”. Its name is not kept, and its address and location only fill in blanks. This can’t be undone.',
    },
  },
} as const;
