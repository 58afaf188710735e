import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../dev/stack/processes';
import {addEmailBreaks} from '../../src/components/ui/lineBreaks';
import {applyOperation, createFieldUser, createUser} from '../support/accounts';
import {createLongNamedCompany} from './support/sampleData';
import {test} from './support/test';

const INVITED_EMAIL = 'dana.kim.accounting@example.com';
const LOGO_PATH = path.join(
  PROJECT_DIRECTORY,
  'ios/Ronda/Images.xcassets/AppIcon.appiconset/icon.png',
);

test('the members and settings of a company', async ({startWalk, language}) => {
  const company = await createLongNamedCompany(language);
  const member = await createFieldUser(company);
  const applicant = await createUser('Luis Fernando Hernández');
  await applicant.client.requestToJoin({joinCode: company.joinCode});
  await applyOperation(company.admin, company, 'member.invite', {
    membershipId: randomUUID(),
    email: INVITED_EMAIL,
    role: 'manager',
  });
  const walk = await startWalk(company.admin);
  const {companySettings, members} = walk.texts;

  await walk.inspectScreen('dashboard-request', members.requestCount_one);
  await walk.inspectTab('More', 'more-admin');
  await walk.openScreen(members.title, 'list', members.sections.invited);
  await walk.openScreen(applicant.displayName, 'request');
  await walk.visitOverlay(members.removal.requested.action, 'deny-request');
  await walk.goBack();
  await walk.openScreen(addEmailBreaks(INVITED_EMAIL), 'invitation');
  await walk.visitOverlay(members.removal.invited.action, 'revoke-invitation');
  await walk.goBack();
  await walk.visitScreen(company.admin.displayName, 'only-admin');
  await walk.visitScreen(members.invite.title, 'invite');
  await walk.openScreen(member.displayName, 'member');
  await walk.visitOverlay(members.removal.active.action, 'remove-member');
  await walk.goBack();
  await walk.goBack();

  await walk.openScreen(companySettings.title, 'company-settings');
  await walk.visitOverlay(
    `${companySettings.timeZone}: {{value}}`,
    'time-zone',
  );
  await walk.visitOverlay(members.joinCode.replace, 'replace-code');
  await walk.inspectScreen('company-settings-end');
  await walk.phone.updateDevice({photoLibraryPermission: 'denied'});
  await walk.openScreen(
    companySettings.logo.add,
    'logo-denied',
    companySettings.logo.denied,
  );
  await walk.phone.updateDevice({photoLibraryPermission: 'granted'});
  await walk.chooseFile(companySettings.logo.add, LOGO_PATH);
  await walk.inspectScreenAt('logo', companySettings.logo.change);
});
