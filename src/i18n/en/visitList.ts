export const visitList = {
  allPassed: 'All passed',
  voided: 'Voided',
} as const;
