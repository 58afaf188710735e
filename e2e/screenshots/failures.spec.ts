import {randomUUID} from 'node:crypto';
import {getFormTitle} from '../../src/forms/labels';
import {
  addMember,
  createCompany,
  createFieldUser,
  createUser,
  publishTemplate,
} from '../support/accounts';
import {startVisit} from '../support/home';
import {submitVisit} from '../support/visits';
import {editPulledChanges, stopInterception} from './support/interception';
import {findField, setMemberRole} from './support/sampleData';
import {test} from './support/test';

test('records that this version cannot show', async ({startWalk, language}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'vehicleCheck');
  const user = await createFieldUser(company, language);
  await submitVisit(user, company, form);
  const walk = await startWalk();
  const {common, home, startVisit: texts} = walk.texts;
  await editPulledChanges(walk.phone, ({formVersions, visits}) => {
    formVersions.forEach(({definition}) =>
      Object.assign(definition.steps.at(-1)!.fields.at(-1)!, {
        id: randomUUID(),
        type: 'signature',
      }),
    );
    visits.forEach(visit => Object.assign(visit, {reportDeliveries: null}));
  });
  await walk.phone.signIn(user.email);

  await walk.visitScreen(
    home.forms.start,
    'update-required',
    texts.update.title,
  );
  await walk.phone.openTab(common.tabs.Visits);
  await walk.openScreen(
    getFormTitle(form.definition, language),
    'crash',
    common.crash.title,
  );
  await stopInterception(walk.phone);
});

test('an admin who loses access with a screen open', async ({
  startWalk,
  language,
}) => {
  const company = await createCompany();
  const form = await publishTemplate(company, 'vehicleCheck');
  const formTitle = getFormTitle(form.definition, language);
  await submitVisit(await createFieldUser(company), company, form);
  const user = await createUser('Dana Kim', language);
  await addMember(company, user, 'admin');
  await user.client.startTrial();
  const walk = await startWalk(user);
  const {phone} = walk;
  const {common, home, lists, members} = walk.texts;

  await phone.openTab(common.tabs.More);
  await walk.pressControl(members.title);
  await setMemberRole(company, user, 'manager');
  await walk.inspectScreen('admins-only', members.adminsOnly);
  await walk.goBack();

  await phone.openTab(common.tabs.Visits);
  await walk.pressControl(formTitle);
  await setMemberRole(company, user, 'field');
  await walk.inspectScreen('missing-record', lists.missingTitle);
  await walk.goBack();

  await phone.openTab(common.tabs.Home);
  await startVisit(phone, formTitle, {language});
  await walk.runner.enterValue(findField(form, 'unit'), 'Van 12');
  await walk.pressControl(common.close);
  await setMemberRole(company, user, 'viewer');
  await walk.inspectTab('More', 'draft-without-home', home.drafts.inProgress);
});
