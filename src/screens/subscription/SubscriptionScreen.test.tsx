import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {createServerBilling} from '../../services/serverBilling';
import {pressButton, pressRole} from '../../testing/interactions';
import {buildAccount, buildDefinition} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {buildErrorResponse} from '../../testing/testServer';
import {createSessionWithForm} from '../../testing/visits';
import type {EntitlementRecord, Plan} from '../../types';

const NO_PLAN: EntitlementRecord = {
  plan: 'none',
  activeUntil: null,
  isTrialAvailable: true,
  pendingOrderPlan: null,
};

function getTimeInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * millisecondsInDay).toISOString();
}

function buildEntitlement(
  plan: Plan,
  remainingDayCount: number,
): EntitlementRecord {
  return {
    ...NO_PLAN,
    plan,
    activeUntil: getTimeInDays(remainingDayCount),
    isTrialAvailable: false,
  };
}

/** The session's `Billing` is the phone's own, over the test server. */
async function createBillingSession(
  entitlement: EntitlementRecord,
  daysSinceSync = 0,
) {
  const testSession = await createSessionWithForm({
    definition: buildDefinition({customerRequirement: 'none'}),
    account: {entitlement, serverTime: getTimeInDays(-daysSinceSync)},
  });
  const {server, session} = testSession;
  Object.assign(session.billing, createServerBilling(session.api.http));
  server.setRoute('GET /billing/prices', () => ({
    status: 200,
    data: {currency: 'USD', monthly: 15, yearly: 150, trialDays: 14},
  }));

  function respondWithEntitlement(
    route: string,
    newEntitlement: EntitlementRecord,
  ) {
    testSession.services.device.setOnline(true);
    server.setRoute(route, () => {
      server.account = buildAccount({entitlement: newEntitlement});
      return {status: 200, data: newEntitlement};
    });
  }

  return {...testSession, respondWithEntitlement};
}

it.each([
  ['Try Ronda free', NO_PLAN, 0],
  ['Free trial: 9 days left', buildEntitlement('trial', 9), 0],
  ['Yearly plan', buildEntitlement('yearly', 200), 0],
  ['Connect to check your subscription', buildEntitlement('monthly', -2), 3],
  ['Your subscription has ended', buildEntitlement('monthly', -2), 0],
  ['Your free trial has ended', buildEntitlement('trial', -8), 9],
])(
  'shows the state "%s"',
  async (expectedTitle, entitlement, daysSinceSync) => {
    await renderApp(
      await createBillingSession(entitlement, daysSinceSync),
      'Subscription',
    );

    expect(
      await screen.findByRole('heading', {name: expectedTitle}),
    ).toBeOnTheScreen();
  },
);

it('says that plans need signal', async () => {
  await renderApp(await createBillingSession(NO_PLAN), 'Subscription');

  expect(await screen.findByText(/^You need signal/)).toBeOnTheScreen();
});

it('starts a visit during the offline grace', async () => {
  await renderApp(
    await createBillingSession(buildEntitlement('monthly', -2), 3),
  );

  await pressButton(/^Start Safety walk/);

  expect(await screen.findByText('Guardrails')).toBeOnTheScreen();
});

it('opens the requested visit once a purchase is restored', async () => {
  const testSession = await createBillingSession(
    buildEntitlement('monthly', -2),
  );
  testSession.respondWithEntitlement(
    'GET /billing/entitlement',
    buildEntitlement('monthly', 30),
  );
  await renderApp(testSession);

  await pressButton(/^Start Safety walk/);
  await pressButton('Restore purchases');

  expect(await screen.findByText('Guardrails')).toBeOnTheScreen();
});

it('returns to Home once the trial that Home offered has started', async () => {
  const testSession = await createBillingSession(NO_PLAN);
  testSession.respondWithEntitlement(
    'POST /billing/trial',
    buildEntitlement('trial', 14),
  );
  await renderApp(testSession);

  await pressButton(/^Try Ronda free/);
  await pressButton('Start free trial');

  expect(
    await screen.findByRole('button', {name: /^Start Safety walk/}),
  ).toBeOnTheScreen();
});

it('opens no visit for an order that awaits payment', async () => {
  const testSession = await createBillingSession(NO_PLAN);
  testSession.respondWithEntitlement('POST /billing/orders', {
    ...NO_PLAN,
    pendingOrderPlan: 'yearly',
  });
  await renderApp(testSession);

  await pressButton(/^Start Safety walk/);
  await pressRole('radio', /\$150\.00 a year/);
  await pressButton('Order yearly plan');

  expect(
    await screen.findByRole('button', {name: 'Ordered, awaiting payment'}),
  ).toBeDisabled();
  expect(screen.getByText(/about your yearly plan/)).toBeOnTheScreen();
});

it('explains a refused purchase', async () => {
  const testSession = await createBillingSession(NO_PLAN);
  testSession.server.setRoute('POST /billing/orders', () =>
    buildErrorResponse(403, 'forbidden'),
  );
  await testSession.syncNow();
  await renderApp(testSession, 'Subscription');

  await pressButton('Order monthly plan');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /you weren’t charged/,
  );
});

it('shows an office role no subscription', async () => {
  await renderApp(
    await createSessionWithForm({
      role: 'manager',
      account: {entitlement: NO_PLAN},
    }),
  );

  await pressRole('tab', 'More');

  await screen.findByText('Settings');
  expect(screen.queryByText('Subscription')).toBeNull();
});
