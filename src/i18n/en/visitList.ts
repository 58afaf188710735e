export const visitList = {
  allPassed: 'All passed',
  count_one: '1 visit',
  count_other: '{{count}} visits',
  minCount: '{{minCount}} or more visits',
  newVisits_one: '1 new visit',
  newVisits_other: '{{count}} new visits',
  voided: 'Voided',
} as const;
