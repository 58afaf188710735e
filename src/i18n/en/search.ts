export const search = {
  title: 'Search visits',
  filters: 'Filters',
  recent: 'Recent searches',
  emptyTitle: 'Find a past visit',
  emptyMessage:
    'Type a customer, site or work order. It works with no signal too.',
} as const;
