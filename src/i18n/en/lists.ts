export const lists = {
  showAll: 'Show all {{total}}',
  showFewer: 'Show fewer',
  stalledTitle: 'Not everything is on this phone yet',
  stalledMessage: 'The rest downloads by itself once Ronda can connect.',
  missingTitle: 'This isn’t on this phone',
  missingMessage:
    'It hasn’t downloaded yet, or you no longer have access to it.',
} as const;
