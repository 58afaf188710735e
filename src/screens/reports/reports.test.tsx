import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ExportSheet} from '../../components/reports/ExportSheet';
import {ShareFollowUpsSheet} from '../../components/reports/ShareFollowUpsSheet';
import {sendReport} from '../../database/reports/writes';
import {editVisit} from '../../database/visits/writes';
import {DownloadError} from '../../services';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {buildPhoto} from '../../testing/photos';
import {
  buildContent,
  buildCustomer,
  buildFollowUp,
  buildPublishedForm,
  buildVisit,
  COMPANY_ID,
  USER_ID,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {renderWithSession} from '../../testing/renderWithSession';
import {throwNetworkError} from '../../testing/testServer';
import {
  createTestSession,
  listQueuedOperations,
} from '../../testing/testSession';
import type {JobStatus, VisitRecord} from '../../types';

const REPORT_ROUTE = `POST /companies/${COMPANY_ID}/reports/visit`;
const FOLLOW_UPS_ROUTE = `POST /companies/${COMPANY_ID}/reports/follow-ups`;
const EXPORT_ROUTE = `POST /companies/${COMPANY_ID}/exports`;
const JOB_PATH = `/companies/${COMPANY_ID}/jobs/job`;
const FILE_NAME = 'Safety walk - 2027-01-08.pdf';

/** Opens a manager's online session, whose server answers each job with `jobStatus`. */
async function createPhone(
  overrides: Partial<VisitRecord> = {},
  jobStatus: Partial<JobStatus> = {},
) {
  const {formVersion, records} = buildPublishedForm();
  const customer = buildCustomer({email: 'oak@example.com'});
  const visit = buildVisit(formVersion, {
    customerId: customer.id,
    ...overrides,
  });
  const phone = await createTestSession({
    role: 'manager',
    records: {...records, customers: [customer], visits: [visit]},
  });
  const data = {
    id: 'job',
    state: 'done',
    progress: 1,
    fileName: FILE_NAME,
    ...jobStatus,
  };
  for (const route of [
    REPORT_ROUTE,
    FOLLOW_UPS_ROUTE,
    EXPORT_ROUTE,
    `GET ${JOB_PATH}`,
  ]) {
    phone.server.setRoute(route, () => ({status: 200, data}));
  }
  phone.services.device.fetchDownload.mockResolvedValue('%PDF-report');
  await phone.syncNow();
  return {...phone, visit};
}

type Phone = Awaited<ReturnType<typeof createPhone>>;

async function openShareSheet(phone: Phone) {
  await renderApp(phone, 'VisitDetail', {visitId: phone.visit.id});
  await pressButton('Share PDF');
}

async function shareReport({services}: Phone) {
  services.share.shareFile.mockClear();
  await pressButton('Share');
  await waitFor(() => expect(services.share.shareFile).toHaveBeenCalled());
  return services.share.shareFile.mock.calls[0]![0];
}

function listBodies({server}: Phone, route: string) {
  return server.listRequests(route).map(request => request.body);
}

function buildPhotoContent() {
  return {...buildContent(), photos: [buildPhoto(), buildPhoto()]};
}

describe('Share PDF', () => {
  it('shares the report in the chosen language, without notes', async () => {
    const phone = await createPhone();
    await openShareSheet(phone);
    await pressRole('radio', 'Español');
    await pressRole('switch', /^Include notes/);

    const sharedFile = await shareReport(phone);

    expect(sharedFile.fileName).toBe(FILE_NAME);
    expect(listBodies(phone, REPORT_ROUTE)).toEqual([
      {visitId: phone.visit.id, language: 'es', includesNotes: false},
    ]);
  });

  it('says how many photos are missing', async () => {
    const content = buildPhotoContent();

    await openShareSheet(
      await createPhone({content, receivedMediaIds: [content.photos[0]!.id]}),
    );

    expect(
      await screen.findByText('1 photo hasn’t arrived yet'),
    ).toBeOnTheScreen();
  });

  it('says that a report never fetched needs signal', async () => {
    const phone = await createPhone();
    phone.services.device.setOnline(false);

    await openShareSheet(phone);

    expect(await screen.findByText(/needs signal/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
  });

  it('warns that the offline copy is of an earlier revision', async () => {
    const phone = await createPhone();
    await openShareSheet(phone);
    await shareReport(phone);
    await act(async () => {
      phone.services.device.setOnline(false);
      await phone.receiveChanges({visits: [{...phone.visit, revision: 2}]});
    });

    await pressButton('Share PDF');

    expect(await screen.findByText(/lacks the latest/)).toBeOnTheScreen();
  });

  it('offers the stored copy when the signal is too weak', async () => {
    const phone = await createPhone();
    await openShareSheet(phone);
    const firstFile = await shareReport(phone);
    phone.server.setRoute(REPORT_ROUTE, throwNetworkError);

    await pressButton('Share PDF');
    await pressButton('Share');
    await screen.findByText(/copy saved on this phone/);

    expect(await shareReport(phone)).toEqual(firstFile);
  });

  it('makes no report that would lack an unsent edit', async () => {
    const phone = await createPhone();
    phone.server.getOperationError = () => 'forbidden';
    await editVisit(phone.session, phone.visit.id, [
      {kind: 'header', key: 'workOrder', value: 'WO-7'},
    ]);
    await openShareSheet(phone);

    await pressButton('Share');

    expect(
      await screen.findByText(/so the PDF would leave them out/),
    ).toBeOnTheScreen();
    expect(listBodies(phone, REPORT_ROUTE)).toEqual([]);
  });

  it('shows a failed job', async () => {
    await openShareSheet(
      await createPhone({}, {state: 'failed', fileName: null}),
    );

    await pressButton('Share');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('says how many selected follow-ups stay out, and requests the selection', async () => {
    const phone = await createPhone();
    const followUps = [
      buildFollowUp(phone.visit),
      buildFollowUp(phone.visit, {fieldId: 'removed'}),
    ];
    const followUpIds = followUps.map(({id}) => id);
    await phone.receiveChanges({followUps});
    const onClose = jest.fn();
    await renderWithSession(
      <ShareFollowUpsSheet
        companyId={COMPANY_ID}
        followUpIds={followUpIds}
        isVisible
        onClose={onClose}
      />,
      phone,
    );

    await screen.findByText(/^1 follow-up stays out/);
    await pressButton('Share');

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(listBodies(phone, FOLLOW_UPS_ROUTE)).toMatchObject([{followUpIds}]);
  });
});

describe('Export', () => {
  it('sends the filter, shows progress, and cancels the job when closed', async () => {
    const job = {id: 'job', state: 'pending', fileName: null} as const;
    const phone = await createPhone({}, {...job, progress: 0});
    phone.server.setRoute(`GET ${JOB_PATH}`, () => ({
      status: 200,
      data: {...job, progress: 0.4},
    }));
    const filter = {companyId: COMPANY_ID, userId: USER_ID, submittedFrom: 0};
    await renderWithSession(
      <ExportSheet filter={filter} isVisible onClose={jest.fn()} />,
      phone,
    );

    await pressButton('Export and share');
    await screen.findByText('40%');
    await pressButton('Close');

    await waitFor(() =>
      expect(phone.server.listRequests(`DELETE ${JOB_PATH}`)).toHaveLength(1),
    );
    expect(listBodies(phone, EXPORT_ROUTE)[0].filter).toEqual({
      userId: USER_ID,
      submittedFrom: '1970-01-01T00:00:00.000Z',
    });
  });
});

describe('Send report', () => {
  it('queues the report for the customer’s address without signal', async () => {
    const phone = await createPhone({content: buildPhotoContent()});
    phone.services.device.setOnline(false);
    await renderApp(phone, 'SendReport', {visitId: phone.visit.id});

    await fillField('Message', 'Thank you');
    await pressRole('switch', /^Wait for the photos/);
    await pressButton('Send report');

    await screen.findByText('The report goes out when you have signal');
    expect(await listQueuedOperations(phone.session)).toMatchObject([
      {
        payload: {
          recipientEmail: 'oak@example.com',
          message: 'Thank you',
          waitsForPhotos: false,
        },
      },
    ]);
  });

  async function createPhoneWithRefusal() {
    const phone = await createPhone();
    const mail = {visitId: phone.visit.id, recipientEmail: 'oak@example.com'};
    const delivery = {
      ...mail,
      id: 'delivery',
      sentBy: USER_ID,
      revision: 1,
      state: 'refused',
      refusalReason: '550 No such user',
      requestedAt: phone.visit.submittedAt,
      sentAt: null,
    } as const;
    phone.services.device.setOnline(false);
    await phone.receiveChanges({
      visits: [{...phone.visit, reportDeliveries: [delivery]}],
    });
    return {phone, mail};
  }

  it('offers to send a refused report again from the top of the visit', async () => {
    const {phone} = await createPhoneWithRefusal();
    await renderApp(phone, 'VisitDetail', {visitId: phone.visit.id});
    await screen.findByText(/didn’t reach oak@example.com/);

    await pressButton('Send it again');

    expect(
      await screen.findByRole('button', {name: 'Send report'}),
    ).toBeOnTheScreen();
  });

  it('lists a refused delivery with its reason, and one that has not left the phone', async () => {
    const {phone, mail} = await createPhoneWithRefusal();
    await sendReport(phone.session, {
      ...mail,
      message: '',
      language: 'en',
      includesNotes: true,
      waitsForPhotos: true,
    });
    await renderApp(phone, 'VisitDetail', {visitId: phone.visit.id});

    await pressRole('tab', 'History');

    const list = await screen.findByLabelText('Reports to the customer');
    await waitFor(() =>
      expect(list).toHaveTextContent(
        /Waiting to send.*550 No such user.*Not sent/,
      ),
    );
  });
});

describe('PDF viewer', () => {
  const ATTACHMENT = {title: 'plan.pdf', mediaId: 'plan'};

  async function firePdfEvent(name: string, value: unknown) {
    await fireEvent(await screen.findByTestId('pdf-view'), name, value);
  }

  it('asks for a password until one opens the file', async () => {
    await renderApp(await createPhone(), 'PdfViewer', ATTACHMENT);
    await firePdfEvent('failure', 'password');
    await fillField('PDF password', 'wrong');
    await pressButton('Open');
    await firePdfEvent('failure', 'password');
    expect(screen.getByText(/doesn’t open this file/)).toBeOnTheScreen();

    await fillField('PDF password', 'right');
    await pressButton('Open');
    await firePdfEvent('load', 3);

    expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  });

  it('still shares a file that it cannot show', async () => {
    const phone = await createPhone();
    await renderApp(phone, 'PdfViewer', ATTACHMENT);

    await firePdfEvent('failure', 'unreadable');

    expect(screen.getByText('This PDF can’t be shown')).toBeOnTheScreen();
    expect((await shareReport(phone)).fileName).toBe('plan.pdf');
  });

  it.each([
    [null, 'No signal'],
    [404, 'This file hasn’t arrived yet'],
  ])('explains download status %s and retries', async (statusCode, title) => {
    const phone = await createPhone();
    phone.services.device.fetchDownload.mockRejectedValueOnce(
      new DownloadError('/media/plan', statusCode),
    );
    await renderApp(phone, 'PdfViewer', ATTACHMENT);
    await screen.findByText(title);

    await pressButton('Try again');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });
});
