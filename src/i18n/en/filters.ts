export const filters = {
  title: 'Filters',
  crew: 'Crew',
  anyCrew: 'Everyone',
  formerMember: 'No longer in the company',
  form: 'Form',
  anyForm: 'All forms',
  anySite: 'All sites',
} as const;
