import {buildAccount, buildMembership, COMPANY_ID} from '../testing/records';
import {getVisitAccess} from './visitAccess';

it.each([
  ['allowed', '2026-03-09', '2026-03-01'],
  ['offlineGrace', '2026-03-10', '2026-03-01'],
  ['offlineGrace', '2026-03-16', '2026-03-01'],
  ['subscriptionRequired', '2026-03-17', '2026-03-01'],
  ['subscriptionRequired', '2026-03-11', '2026-03-11'],
  ['subscriptionRequired', '2026-01-01', '2026-03-11'],
])(
  'with a plan until March 10 is %s on %s, last synced %s',
  (expected, deviceTime, serverTime) => {
    const account = buildAccount({
      serverTime,
      entitlement: {plan: 'monthly', activeUntil: '2026-03-10'},
    });

    expect(getVisitAccess(account, COMPANY_ID, Date.parse(deviceTime))).toBe(
      expected,
    );
  },
);

it('requires a subscription from someone who never had one', () => {
  const account = buildAccount({
    entitlement: {plan: 'none', activeUntil: null},
  });

  expect(getVisitAccess(account, COMPANY_ID, Date.now())).toBe(
    'subscriptionRequired',
  );
});

it.each([
  ['noFieldRole', {role: 'admin'}],
  ['noFieldRole', {status: 'removed'}],
  ['noFieldRole', {companyId: 'other'}],
  ['allowed', {role: 'admin', hasFieldRole: true}],
])('is %s for the membership %j', (expected, membership) => {
  const account = buildAccount({memberships: [buildMembership(membership)]});

  expect(getVisitAccess(account, COMPANY_ID, Date.now())).toBe(expected);
});
