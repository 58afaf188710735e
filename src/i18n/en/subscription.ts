export const subscription = {
  title: 'Subscription',
  none: {
    title: 'Try Ronda free',
    message: 'Logging visits needs a subscription. Start with a free trial.',
  },
  trial: {
    title_one: 'Free trial: 1 day left',
    title_other: 'Free trial: {{count}} days left',
    message: 'Choose a plan by {{date}} to keep logging visits.',
  },
  active: {
    monthly: 'Monthly plan',
    yearly: 'Yearly plan',
    message: 'Active until {{date}}.',
  },
  offlineGrace: {
    title: 'Connect to check your subscription',
    message:
      'It may have ended. Without signal, you can start visits until {{date}}.',
  },
  expired: {
    title: 'Your subscription has ended',
    trialTitle: 'Your free trial has ended',
    message:
      'Choose a plan to start new visits. Past visits and unsent work are safe.',
  },
  benefits: {
    visits: 'Unlimited visits, with photos and PDF reports',
    offline: 'Works with no signal',
    companies: 'Covers every company you work for',
  },
  startTrial: 'Start free trial',
  trialTerms: '{{dayCount}} days free. No card needed.',
  plans: {
    title: 'Plans',
    extend: 'Add more time',
    monthly: {
      name: 'Monthly',
      price: '{{price}} a month',
      order: 'Order monthly plan',
    },
    yearly: {
      name: 'Yearly',
      price: '{{price}} a year',
      order: 'Order yearly plan',
    },
    savings: 'Save {{amount}}',
    terms:
      'We email you about payment. Once paid, the plan adds to any time you have left and doesn’t renew by itself. Office roles are always free.',
  },
  order: {
    title: 'Order awaiting payment',
    placed: 'Ordered, awaiting payment',
    monthly:
      'We’ll write to {{email}} about your monthly plan. It starts once your payment is confirmed.',
    yearly:
      'We’ll write to {{email}} about your yearly plan. It starts once your payment is confirmed.',
  },
  restore: 'Restore purchases',
  refused: 'That didn’t go through, and you weren’t charged. Try again later.',
  needsSignal:
    'You need signal to see prices, start the trial or order a plan.',
  toasts: {
    trialStarted: 'Your free trial has started',
    orderPending: 'We have your order',
    active: 'Your subscription is active',
    notFound: 'This account has no active subscription',
  },
} as const;
