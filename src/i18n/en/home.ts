export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  drafts: {
    inProgress: 'In progress',
    others: 'Also in progress',
    saved: 'Saved {{time}}',
    discard: 'Discard {{name}}',
  },
  needsAttention_one: '1 item needs your attention',
  needsAttention_other: '{{count}} items need your attention',
  notSent: 'Not sent. See why.',
  assignedFollowUps_one: '1 follow-up assigned to you',
  assignedFollowUps_other: '{{count}} follow-ups assigned to you',
  nextSteps: 'Next steps due',
  forms: {
    all: 'All {{total}} forms',
    start: 'Start {{title}}',
  },
} as const;
