import {publishTemplate} from '../support/accounts';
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
  await walk.openScreen(dashboard.mostFailed, 'dashboard-most-failed');
  await walk.visitOverlay(dashboard.week, 'week');
  await walk.visitOverlay(filters.crew, 'filter-crew');
  await walk.visitOverlay(filters.form, 'filter-form');
  await walk.visitOverlay(common.dateRange.title, 'filter-dates');
  await walk.visitOverlay(dashboard.export, 'export');
  await walk.visitScreen(dashboard.badResultsShort, 'bad-results');

  await walk.inspectTab('FollowUps', 'follow-ups');
  await walk.pressControl(followUps.select);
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
  await walk.openScreen(
    followUps.thread.send,
    'follow-up-note-offline',
    common.waitingToSend,
  );
  await phone.pressButton(
    new RegExp(`^(${followUps.dueDate}|${followUps.pastDue})`),
  );
  await walk.inspectScreen('due-date');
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
  await walk.phone.updateDevice({isOnline: false});
  await walk.inspectTab('Dashboard', 'owner-dashboard-offline');
});

test('the three tabs of a viewer', async ({startWalk, language}) => {
  const walk = await startWalk(
    await prepareSampleLogin('viewer@example.com', language),
  );
  await walk.inspectScreen('viewer-dashboard', walk.texts.dashboard.mostFailed);
  await walk.inspectTab('More', 'viewer-more');
});

test('a new company, loading and then empty', async ({startWalk, language}) => {
  const company = await createLongNamedCompany(language);
  const walk = await startWalk();
  const {phone} = walk;
  const {common, customers, followUps, formBuilder, lists, members, visits} =
    walk.texts;
  await phone.page.route(/\/changes/, () => {});
  await phone.signIn(company.admin.email);
  await walk.inspectLoadingScreen('dashboard-loading');
  await phone.openTab(common.tabs.Visits);
  await walk.inspectLoadingScreen('visits-loading');
  await phone.updateDevice({isOnline: false});
  await walk.inspectScreen('visits-not-downloaded', lists.stalledTitle);

  await phone.page.unrouteAll({behavior: 'ignoreErrors'});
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
