import {screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../testing/interactions';
import {
  buildAccount,
  buildContent,
  buildCustomer,
  buildDefinition,
  buildMembership,
  buildPublishedForm,
  buildVisit,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {createTestSession} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';

describe('drafts', () => {
  it('continues the draft in progress', async () => {
    const testSession = await createSessionWithForm();
    await testSession.startVisit({
      content: buildContent({remarks: 'Gate locked'}),
    });
    await renderApp(testSession);

    await pressButton('Continue');

    expect(await screen.findByDisplayValue('Gate locked')).toBeOnTheScreen();
  });

  it('discards one of several drafts, once confirmed', async () => {
    const testSession = await createSessionWithForm();
    const {drafts} = testSession.session;
    const draftId = await testSession.startVisit({workOrder: 'WO-1'});
    await testSession.startVisit({workOrder: 'WO-2'});
    await renderApp(testSession);

    await pressButton('Discard Safety walk · WO-1');
    expect(await drafts.findDraft(draftId)).not.toBeNull();
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('WO-1')).toBeNull());
    expect(screen.getByText('WO-2')).toBeOnTheScreen();
    expect(await drafts.findDraft(draftId)).toBeNull();
  });

  it.each([{status: 'removed'}, {role: 'viewer'}] as const)(
    'keeps a draft reachable after the membership changes to %j',
    async membership => {
      const testSession = await createSessionWithForm();
      await testSession.startVisit({
        workOrder: 'WO-1',
        content: buildContent({remarks: 'Gate locked'}),
      });
      testSession.server.account = buildAccount({
        memberships: [buildMembership(membership)],
      });
      await testSession.syncNow();
      await renderApp(await testSession.restartApp());

      await pressButton(/^Safety walk/);

      expect(await screen.findByDisplayValue('Gate locked')).toBeOnTheScreen();
    },
  );
});

describe('unsent work', () => {
  it('counts the visits that wait for signal', async () => {
    const testSession = await createSessionWithForm();
    await testSession.submitVisit();
    await testSession.submitVisit();

    await renderApp(testSession);

    expect(
      await screen.findByText('2 visits waiting to send'),
    ).toBeOnTheScreen();
    expect(screen.getByText('No signal')).toBeOnTheScreen();
  });

  it('counts what the server refused', async () => {
    const testSession = await createSessionWithForm();
    testSession.server.getOperationError = () => 'invalidRequest';
    await testSession.submitVisit();
    await testSession.syncNow();

    await renderApp(testSession);

    expect(
      await screen.findByText('1 item needs your attention'),
    ).toBeOnTheScreen();
  });
});

describe('forms', () => {
  it('does not offer an archived form', async () => {
    const testSession = await createSessionWithForm();
    await testSession.receiveChanges({
      forms: [{...testSession.form, isArchived: true}],
    });

    await renderApp(testSession);

    expect(await screen.findByText(/^Ask an admin/)).toBeOnTheScreen();
  });

  it('leads an admin with the field role to the templates', async () => {
    const memberships = [buildMembership({role: 'admin', hasFieldRole: true})];

    await renderApp(await createTestSession({account: {memberships}}));

    expect(await screen.findByText('Start from template')).toBeOnTheScreen();
  });

  it('keeps a recently used form in the grid when not all fit', async () => {
    const forms = [...'ABCDEFGHI'].map(titleEn =>
      buildPublishedForm(buildDefinition({titleEn})),
    );
    const records = {
      forms: forms.map(({form}) => form),
      formVersions: forms.map(({formVersion}) => formVersion),
      visits: [buildVisit(forms[8]!.formVersion)],
    };
    await renderApp(await createTestSession({records}));

    expect(await screen.findByLabelText(/^Start I,/)).toBeOnTheScreen();
    expect(screen.queryByText('H')).toBeNull();
    await pressButton('All 9 forms');
    expect(await screen.findByText('H')).toBeOnTheScreen();
  });
});

it('lists only the next steps that are due and the user’s own', async () => {
  const definition = buildDefinition();
  definition.steps[0]!.fields = [
    {
      id: 'next',
      type: 'choice',
      options: [
        {id: 'quote', en: 'Send the quote', es: ''},
        {id: 'samples', en: 'Send samples', es: ''},
      ],
      labelEn: 'Next',
      labelEs: '',
      semanticRole: 'nextStep',
    },
    {
      id: 'date',
      type: 'date',
      labelEn: 'When',
      labelEs: '',
      semanticRole: 'nextStepDate',
    },
  ];
  const customer = buildCustomer();
  const testSession = await createSessionWithForm({
    definition,
    records: {customers: [customer]},
  });
  const {formVersion} = testSession;
  await testSession.receiveChanges({
    visits: [
      buildVisit(formVersion, {
        customerId: customer.id,
        content: buildContent({next: 'quote', date: '2026-03-05'}),
      }),
      buildVisit(formVersion, {
        content: buildContent({next: 'samples', date: '2099-01-01'}),
      }),
      buildVisit(formVersion, {
        userId: 'coworker',
        content: buildContent({next: 'samples', date: '2026-03-05'}),
      }),
    ],
  });

  await renderApp(testSession);

  expect(await screen.findByText(/^Send /)).toHaveTextContent('Send the quote');
  expect(screen.getByText('Was due Mar 5, 2026')).toBeOnTheScreen();
});
