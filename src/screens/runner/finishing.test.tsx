import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {startEditDraft, startTryOutDraft} from '../../database/drafts/writes';
import {buildForm} from '../../forms/testing/buildForm';
import type {LocationResult} from '../../services';
import {pressButton} from '../../testing/interactions';
import {addShot, holdNextCall} from '../../testing/photos';
import {
  buildContent,
  buildPublishedForm,
  buildVisit,
  COMPANY_ID,
} from '../../testing/records';
import {
  createTestSession,
  listQueuedOperations,
  type TestSession,
} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import type {VisitSubmitPayload} from '../../types';
import {
  chooseAnswer,
  getInput,
  getQuestion,
  openDraft,
  pressAction,
  REQUIRED_CHECK,
  waitForActions,
} from './testing/renderRunner';

const definition = buildForm([
  {id: 'Ladders', fields: [{id: 'Footing', ...REQUIRED_CHECK}]},
  {id: 'Cleanup', fields: [{id: 'Remarks', type: 'text'}]},
]);
const NO_FIX = {status: 'unavailable', fix: null} as const;

/** Opens Review on a visit whose first attempts at a location give `locationResults`. */
async function renderReview(
  values: Record<string, string>,
  locationResults: LocationResult[] = [],
) {
  const phone = await createSessionWithForm({definition});
  locationResults.forEach(result =>
    phone.services.location.getFreshFix.mockResolvedValueOnce(result),
  );
  const draftId = await phone.startVisit({
    stepId: 'Cleanup',
    content: buildContent(values),
  });
  await openDraft(phone, draftId);
  await pressAction('Review');
  return {...phone, draftId};
}

async function waitForSubmission({session}: TestSession) {
  await screen.findByText('Saved on this phone');
  const operations = await listQueuedOperations(session);
  expect(operations).toHaveLength(1);
  return operations[0]!.payload as VisitSubmitPayload;
}

function waitForDraftDeletion({session}: TestSession, draftId: string) {
  return waitFor(async () =>
    expect(await session.drafts.findDraft(draftId)).toBeNull(),
  );
}

describe('a new visit', () => {
  it('disables Submit and leads to the missing answer', async () => {
    await renderReview({});
    expect(screen.getByRole('button', {name: 'Submit'})).toBeDisabled();

    await pressButton(/Footing/);

    expect(
      getQuestion('Footing').getByText('Answer this to go on.'),
    ).toBeVisible();
  });

  it('says that the office has not been told of a bad result yet', async () => {
    await renderReview({Footing: 'fail'});

    await pressAction('Submit');

    expect(
      await screen.findByText(/The office hasn’t been told yet/),
    ).toBeVisible();
    expect(
      screen.getByText('If this can’t wait, call the office.'),
    ).toBeVisible();
  });

  it('confirms the sending once signal returns', async () => {
    const phone = await renderReview({Footing: 'pass'});
    await pressAction('Submit');
    await waitForSubmission(phone);

    await act(() => phone.services.device.setOnline(true));

    expect(await screen.findByText('Visit sent')).toBeVisible();
  });

  it('opens the submitted visit from the confirmation', async () => {
    const phone = await renderReview({Footing: 'pass', Remarks: 'Swept'});
    await pressAction('Submit');
    await waitForSubmission(phone);

    await pressAction('View visit');

    expect(await screen.findByText('Swept')).toBeVisible();
  });

  it('queues one visit on a double tap of Submit', async () => {
    const phone = await renderReview({Footing: 'pass'});
    await waitForActions();
    const button = screen.getByRole('button', {name: 'Submit'});

    await fireEvent.press(button);
    await fireEvent.press(button);

    expect(await waitForSubmission(phone)).toMatchObject({
      visitId: phone.draftId,
    });
  });

  it('waits for a photo that is still being processed', async () => {
    const phone = await renderReview({Footing: 'pass'});
    const releaseResize = holdNextCall(phone.services.images.resizeImage);
    await act(() =>
      addShot(phone, {
        draftId: phone.draftId,
        fieldId: 'Footing',
        instanceId: null,
      }),
    );

    await pressAction('Submit');
    await screen.findByRole('button', {name: 'Submit', busy: true});
    releaseResize();

    expect((await waitForSubmission(phone)).content.photos).toHaveLength(1);
  });

  it('keeps the draft when Submit cannot be saved', async () => {
    const {services, session, draftId} = await renderReview({Footing: 'pass'});
    services.device.setDatabaseFull(true);

    await pressAction('Submit');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(await session.drafts.findDraft(draftId)).not.toBeNull();
  });

  it('submits on its own version after the form is republished and archived', async () => {
    const phone = await renderReview({Footing: 'pass'});
    const {form, formVersion} = phone;
    const stricterForm = buildForm([
      {id: 'Gear', fields: [{id: 'Gloves', ...REQUIRED_CHECK}]},
    ]);
    const nextVersion = {
      ...buildPublishedForm(stricterForm).formVersion,
      formId: form.id,
      version: 2,
    };
    await act(() =>
      phone.receiveChanges({
        forms: [
          {
            ...form,
            currentVersion: 2,
            currentVersionId: nextVersion.id,
            isArchived: true,
          },
        ],
        formVersions: [nextVersion],
      }),
    );

    await pressAction('Submit');

    expect(await waitForSubmission(phone)).toMatchObject({
      formVersionId: formVersion.id,
    });
  });
});

describe('the location', () => {
  it('does not block typing while it is being found', async () => {
    const phone = await createSessionWithForm({definition});
    phone.services.location.getFreshFix.mockReturnValue(new Promise(() => {}));
    await openDraft(phone, await phone.startVisit({stepId: 'Cleanup'}));

    await fireEvent.changeText(getInput('Remarks'), 'Swept');

    expect(getInput('Remarks')).toHaveDisplayValue('Swept');
  });

  it('is tried again at Submit', async () => {
    const fix = {lat: 30.5, lng: -97.5, accuracyM: 8};
    const phone = await renderReview({Footing: 'pass'}, [
      NO_FIX,
      NO_FIX,
      {status: 'found', fix},
    ]);
    expect(screen.getByText('No location')).toBeVisible();

    await pressAction('Submit');

    expect(await waitForSubmission(phone)).toMatchObject({
      lat: 30.5,
      lng: -97.5,
      gpsAccuracyM: 8,
    });
  });

  it('is not taken when a draft is reopened the next day', async () => {
    const phone = await createSessionWithForm({definition});
    const draftId = await phone.startVisit({
      stepId: 'Cleanup',
      startedAt: Date.now() - 24 * 60 * 60 * 1000,
    });

    await openDraft(phone, draftId);
    await pressAction('Review');

    expect(screen.getByText('No location')).toBeVisible();
    expect(phone.services.location.getFreshFix).not.toHaveBeenCalled();
  });

  it('is left empty when permission is denied', async () => {
    const denial = {status: 'denied', fix: null} as const;
    const phone = await renderReview({Footing: 'pass'}, [
      denial,
      denial,
      denial,
    ]);

    await pressAction('Submit');

    expect(await waitForSubmission(phone)).toMatchObject({
      lat: null,
      lng: null,
    });
  });
});

describe('an edit', () => {
  async function renderEdit(values: Record<string, string>) {
    const phone = await createSessionWithForm({definition});
    const visit = buildVisit(phone.formVersion, {
      content: buildContent(values),
    });
    await phone.receiveChanges({visits: [visit]});
    const draftId = await startEditDraft(phone.session, visit.id);
    await openDraft(phone, draftId);
    return {...phone, draftId};
  }

  async function changeRemarks(text: string) {
    await pressButton(/Cleanup/);
    await fireEvent.changeText(getInput('Remarks'), text);
  }

  it('saves a correction without the answers that the visit already lacked', async () => {
    const phone = await renderEdit({Remarks: 'Swept'});
    await changeRemarks('Mopped');
    await pressAction('Review');

    await pressAction('Save changes');

    await screen.findByText('Changes saved');
    expect(await listQueuedOperations(phone.session)).toMatchObject([
      {
        type: 'visit.edit',
        payload: {changes: [{kind: 'value', key: 'Remarks', value: 'Mopped'}]},
      },
    ]);
  });

  it('cannot be saved once a required answer is cleared', async () => {
    await renderEdit({Footing: 'pass'});
    await pressButton(/Ladders/);

    await chooseAnswer('Footing', 'Pass');
    await pressAction('Back');

    expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
  });

  it('makes no revision when it is closed unchanged', async () => {
    const phone = await renderEdit({Footing: 'pass'});

    await pressButton('Close');

    await waitForDraftDeletion(phone, phone.draftId);
    expect(await listQueuedOperations(phone.session)).toEqual([]);
  });

  it('asks before it drops a change', async () => {
    await renderEdit({Footing: 'pass'});
    await changeRemarks('Mopped');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getInput('Remarks')).toHaveDisplayValue('Mopped');
  });

  it('asks before it drops a change that has not rendered yet', async () => {
    await renderEdit({Footing: 'pass'});
    await pressButton(/Cleanup/);

    // React renders nothing until the outermost `act` ends.
    await act(async () => {
      await fireEvent.changeText(getInput('Remarks'), 'Mopped');
      await fireEvent.press(screen.getByRole('button', {name: 'Close'}));
    });

    expect(await screen.findByText('Keep editing')).toBeVisible();
  });
});

it('keeps and queues nothing of a try-out', async () => {
  const phone = await createTestSession({role: 'admin'});
  const draftId = await startTryOutDraft(phone.session, {
    companyId: COMPANY_ID,
    definition,
  });
  await openDraft(phone, draftId);
  await chooseAnswer('Footing', 'Fail');
  await pressAction('Next');
  await pressAction('Review');

  await pressAction('Finish try-out');

  await waitForDraftDeletion(phone, draftId);
  expect(await listQueuedOperations(phone.session)).toEqual([]);
  expect(phone.services.location.getFreshFix).not.toHaveBeenCalled();
});
