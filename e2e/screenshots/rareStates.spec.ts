import {getFormTitle} from '../../src/forms/labels';
import {
  createCompany,
  createFieldUser,
  publishTemplate,
} from '../support/accounts';
import {submitVisit} from '../support/visits';
import {
  editPulledChanges,
  stallRequests,
  stopInterception,
} from './support/interception';
import {createLongNamedCompany} from './support/sampleData';
import {test} from './support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a phone without biometrics, offline past the end of a trial', async ({
  startWalk,
  language,
}) => {
  const company = await createCompany();
  await publishTemplate(company, 'vehicleCheck');
  const walk = await startWalk(await createFieldUser(company, language));
  const {phone} = walk;
  const {appLock, common, home, settings, subscription} = walk.texts;
  await walk.waitForText(home.forms.start);

  await phone.updateDevice({biometryKind: 'none', isOnline: false});
  await phone.page.clock.setSystemTime(Date.now() + 16 * DAY_MS);
  await phone.restartApp();
  await walk.inspectScreen(
    'home-offline-grace',
    subscription.offlineGrace.title,
  );
  await phone.openTab(common.tabs.More);
  await walk.visitScreen(subscription.title, 'subscription-offline-grace');
  await walk.pressControl(settings.title);
  await walk.inspectScreenAt('app-lock-not-enrolled', appLock.notEnrolled);
});

test('missing templates, and a member who leaves', async ({
  startWalk,
  language,
}) => {
  const company = await createLongNamedCompany(language);
  const member = await createFieldUser(company);
  const walk = await startWalk();
  const {phone} = walk;
  const {common, formBuilder, members} = walk.texts;
  await phone.page.route('**/templates', route => route.abort());
  await phone.signIn(company.admin.email);
  await phone.openTab(common.tabs.More);

  await walk.pressControl(formBuilder.forms.title);
  await walk.visitScreen(
    formBuilder.forms.startFromTemplate,
    'templates-missing',
    formBuilder.gallery.emptyTitle,
  );
  await stopInterception(phone);
  await phone.restartApp();

  await phone.openTab(common.tabs.More);
  await walk.pressControl(members.title);
  await walk.pressControl(member.displayName);
  const {memberships} = (await member.client.getAccount()).data;
  await member.client.endMembership(memberships[0]!.id);
  await walk.inspectScreen('member-gone', members.goneTitle);
});

test('a visit from a phone whose clock was wrong, and slow jobs', async ({
  startWalk,
  language,
}) => {
  const company = await createLongNamedCompany(language);
  const form = await publishTemplate(company, 'safetyWalk');
  await submitVisit(await createFieldUser(company), company, form, {
    content: {
      answers: {hardHats: {value: 'fail'}, incident: {value: 'nearMiss'}},
    },
  });
  const walk = await startWalk();
  const {phone} = walk;
  const {common, dashboard, followUps, reports, visits} = walk.texts;
  await editPulledChanges(phone, changes =>
    changes.visits.forEach(visit => {
      visit.flags = ['clockSkew'];
      visit.revisions[0]!.clockOffsetSeconds = 3 * 60 * 60;
    }),
  );
  await stallRequests(phone, /\/exports|\/reports\//);
  await phone.signIn(company.admin.email);

  await walk.pressControl(dashboard.export);
  await walk.pressControl(reports.export.mail.title, 'radio');
  await walk.visitOverlay(reports.export.mail.action, 'export-mail-progress');

  await phone.openTab(common.tabs.Visits);
  await walk.pressControl(getFormTitle(form.definition, language));
  await walk.inspectScreenAt('clock-skew', visits.flags.clockSkew);
  await phone.openTab(visits.tabs.history);
  await walk.inspectScreenAt('clock-skew-history', visits.history.clockBehind);
  await walk.pressControl(reports.sharePdf);
  await walk.openScreen(common.share, 'share-pdf-progress', reports.making);
  await walk.closeOverlay();
  await walk.goBack();

  await phone.openTab(common.tabs.FollowUps);
  await walk.pressControl(followUps.select);
  await walk.pressControl(followUps.selectAll);
  await walk.openScreen(
    reports.sharePdf,
    'share-follow-ups-omitted',
    reports.omitted_one,
  );
  await stopInterception(phone);
});

test('an imported visit that has only a day', async ({startWalk, language}) => {
  const company = await createLongNamedCompany(language);
  const form = await publishTemplate(company, 'vehicleCheck');
  await submitVisit(await createFieldUser(company), company, form, {
    lat: null,
    lng: null,
    gpsAccuracyM: null,
  });
  const walk = await startWalk();
  const {visits} = walk.texts;
  await editPulledChanges(walk.phone, changes =>
    changes.visits.forEach(visit => (visit.flags = ['imported', 'dateOnly'])),
  );
  await walk.phone.signIn(company.admin.email);

  await walk.inspectTab('Visits', 'date-only-list');
  await walk.openScreen(
    getFormTitle(form.definition, language),
    'date-only',
    visits.flags.dateOnly,
  );
  await stopInterception(walk.phone);
});
