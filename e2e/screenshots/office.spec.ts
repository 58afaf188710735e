import {publishTemplate} from '../support/accounts';
import {stallRequests, stopInterception} from './support/interception';
import {createLongNamedCompany, prepareSampleLogin} from './support/sampleData';
import {test} from './support/test';

test('the dashboard and the follow-ups of a manager', async ({
  startWalk,
  language,
}) => {
  const walk = await startWalk(
    await prepareSampleLogin('manager@example.com', language),
  );
  const {phone} = walk;
  const {common, dashboard, filters, followUps, reports} = walk.texts;
  await walk.waitForText(dashboard.live);
  await walk.inspectScreen('dashboard', dashboard.mostFailed);
  await walk.pressControl(dashboard.mostFailed);
  await walk.inspectScreenAt(
    'dashboard-most-failed',
    dashboard.failureCount_other,
  );
  await walk.visitOverlay(dashboard.week, 'week');
  await walk.visitOverlay(filters.crew, 'filter-crew');
  await walk.visitOverlay(filters.form, 'filter-form');
  await walk.visitOverlay(common.dateRange.title, 'filter-dates');
  await walk.openScreen(dashboard.export, 'export');
  await stallRequests(phone, /\/exports/);
  await walk.visitOverlay(reports.export.download.action, 'export-progress');
  await stopInterception(phone);
  await walk.visitScreen(dashboard.badResultsShort, 'bad-results');

  await walk.inspectTab('FollowUps', 'follow-ups');
  await walk.visitOverlay(followUps.notClosed, 'filter-state');
  await walk.openScreen(followUps.select, 'follow-ups-select');
  await walk.openScreen(followUps.selectAll, 'follow-ups-selected');
  await walk.visitOverlay(followUps.assign, 'assign');
  await walk.visitOverlay(reports.sharePdf, 'share-follow-ups');
  await phone.restartApp();
  await phone.openTab(common.tabs.FollowUps);
  await walk.openScreen(followUps.states.open, 'follow-up');
  // Without signal, the sample company stays as it was seeded.
  await phone.updateDevice({isOnline: false});
  await phone
    .getField(followUps.thread.write)
    .fill('Checked it again this morning with the superintendent.');
  await walk.pressControl(followUps.thread.send);
  await walk.inspectScreenAt('follow-up-note-offline', common.waitingToSend);
  await phone.pressButton(
    new RegExp(`^(${followUps.dueDate}|${followUps.pastDue})`),
  );
  await walk.inspectScreen('due-date');
  await walk.closeOverlay();
  await walk.goBack();
  await walk.pressControl(followUps.notClosed);
  await walk.pressControl(followUps.states.closed, 'radio');
  await walk.inspectScreen('follow-ups-closed');
  await phone.getText(followUps.states.closed).nth(1).click();
  await walk.inspectScreenAt('follow-up-thread', followUps.events.closed);
});

test('the six tabs of an owner who also logs visits', async ({
  startWalk,
  language,
}) => {
  const walk = await startWalk(
    await prepareSampleLogin('owner@example.com', language),
  );
  await walk.inspectTab('Home', 'owner-home', walk.texts.startVisit.title);
  await walk.inspectTab('More', 'owner-more');
  await walk.visitScreen(
    walk.texts.subscription.title,
    'subscription-active',
    walk.texts.subscription.plans.extend,
  );
  await walk.phone.updateDevice({isOnline: false});
  await walk.inspectTab('Dashboard', 'owner-dashboard-offline');
  await walk.openScreen(walk.texts.dashboard.export, 'export-offline');
});

test('the three tabs of a viewer', async ({startWalk, language}) => {
  const walk = await startWalk(
    await prepareSampleLogin('viewer@example.com', language),
  );
  await walk.inspectScreen('viewer-dashboard', walk.texts.dashboard.mostFailed);
  await walk.inspectTab('More', 'viewer-more');
});

test('the tabs of a crew member', async ({startWalk, language}) => {
  const walk = await startWalk(
    await prepareSampleLogin('cuadrilla@example.com', language),
  );
  const {followUps, startVisit} = walk.texts;
  await walk.inspectScreen('crew-home', startVisit.title);
  await walk.inspectTab('Customers', 'crew-customers');
  await walk.inspectTab('FollowUps', 'crew-follow-ups');
  await walk.openScreen(followUps.states.open, 'crew-follow-up');
  // Without signal, the sample company stays as it was seeded.
  await walk.phone.updateDevice({isOnline: false});
  await walk.pressControl(followUps.states.closed, 'radio');
  await walk.openScreen(followUps.thread.addPhotos, 'note-camera');
  await walk.shootPhotos(2);
  await walk.openScreen(walk.texts.camera.doneWithCount, 'note-photos');
});

test('a new company, loading and then empty', async ({startWalk, language}) => {
  const company = await createLongNamedCompany(language);
  const walk = await startWalk();
  const {phone} = walk;
  const {common, customers, followUps, formBuilder, lists, members, visits} =
    walk.texts;
  await stallRequests(phone, /\/changes/);
  await phone.signIn(company.admin.email);
  await walk.inspectLoadingScreen('dashboard-loading');
  await phone.openTab(common.tabs.Visits);
  await walk.inspectLoadingScreen('visits-loading');
  await phone.updateDevice({isOnline: false});
  await walk.inspectScreen('visits-not-downloaded', lists.stalledTitle);

  await stopInterception(phone);
  await phone.updateDevice({isOnline: true});
  await walk.inspectScreen('visits-empty', visits.list.emptyForOffice);
  await walk.inspectTab(
    'Dashboard',
    'dashboard-empty',
    formBuilder.forms.firstFormTitle,
  );
  await publishTemplate(company, 'safetyWalk');
  await walk.inspectScreen('dashboard-no-crew', members.noCrew.title);
  await walk.inspectTab('FollowUps', 'follow-ups-empty', followUps.emptyTitle);
  await walk.inspectTab('Customers', 'customers-empty', customers.emptyTitle);
});
