import {randomUUID} from 'node:crypto';
import {LANGUAGE_OPTIONS} from '../../src/i18n/languages';
import {
  applyOperation,
  createCompany,
  createFieldUser,
  createUniqueEmail,
  createUser,
  PASSWORD,
} from '../support/accounts';
import {waitForMailedCode} from '../support/mailbox';
import {createLongNamedCompany, LONG_NAMES} from './support/sampleData';
import {test} from './support/test';

test('the screens before sign-in', async ({startWalk, language}) => {
  const walk = await startWalk();
  const {phone} = walk;
  const {auth, errors, validation} = walk.texts;
  await walk.pressControl(
    LANGUAGE_OPTIONS.find(({value}) => value === language)!.label,
    'radio',
  );
  await walk.inspectScreen('sign-in', auth.tagline);

  await walk.pressControl(auth.signUp.title);
  await walk.visitScreen(
    auth.signUp.submit,
    'sign-up-errors',
    validation.emailRequired,
  );

  await phone.getField(auth.email).fill(createUniqueEmail());
  await phone.getField(auth.password).fill(PASSWORD);
  await walk.openScreen(
    auth.signIn,
    'sign-in-refused',
    errors.invalidCredentials,
  );

  await walk.pressControl(auth.forgotPassword);
  await phone.updateDevice({isOnline: false});
  await walk.openScreen(auth.reset.sendCode, 'forgot-password-offline');
  await phone.updateDevice({isOnline: true});
  await walk.openScreen(auth.reset.sendCode, 'set-password', auth.code.title);
});

test('the screens of a person without a company', async ({
  startWalk,
  language,
}) => {
  const user = await createUser(LONG_NAMES.person, language);
  const walk = await startWalk(user);
  const {auth, companies, errors} = walk.texts;
  await walk.inspectScreen('welcome', companies.emptyMessage);
  await walk.visitScreen(companies.create.title, 'create-company');
  await walk.openScreen(companies.join.title, 'join-company');
  await walk.phone.getField(companies.join.code).fill('ABCD2345');
  await walk.visitScreen(
    companies.join.submit,
    'join-company-refused',
    errors.invalidJoinCode,
  );

  const company = await createLongNamedCompany(language);
  await applyOperation(company.admin, company, 'member.invite', {
    membershipId: randomUUID(),
    email: user.email,
    role: 'manager',
  });
  await user.client.requestToJoin({joinCode: (await createCompany()).joinCode});
  await walk.phone.restartApp();
  await walk.inspectScreen('welcome-unverified', companies.request.waiting);
  await walk.openScreen(
    companies.invitation.verify,
    'verify-email',
    auth.code.title,
  );
  await walk.phone
    .getField(auth.code.label)
    .fill(await waitForMailedCode(user.email));
  await walk.inspectScreen('welcome-invited', companies.invitation.role);
  await walk.visitOverlay(companies.invitation.decline, 'decline-invitation');
});

test('the settings of an account', async ({startWalk, language}) => {
  const user = await createFieldUser(
    await createLongNamedCompany(language),
    language,
  );
  const walk = await startWalk(user);
  const {phone} = walk;
  const {appLock, auth, common, companies, settings} = walk.texts;
  await walk.visitOverlay(companies.switch.label, 'switch-company');
  await walk.inspectTab('More', 'more-crew');
  await walk.openScreen(companies.title, 'companies');
  await walk.visitOverlay(companies.leave.action, 'leave-company');
  await walk.goBack();

  await walk.openScreen(settings.title, 'settings');
  await walk.visitScreen(settings.password.title, 'change-password');
  await walk.visitScreen(settings.deleteAccount.title, 'delete-account');
  await walk.visitOverlay(settings.signOut.action, 'sign-out');
  await walk.openScreen(settings.name.title, 'change-name');
  await phone.getField(auth.name).fill(LONG_NAMES.person);
  await walk.openScreen(common.back, 'discard-changes');
  await walk.pressControl(common.discard);

  await phone.getRole('switch').check();
  await phone.updateDevice({biometricResult: 'failed'});
  await user.client.changePassword({
    currentPassword: PASSWORD,
    newPassword: `new ${PASSWORD}`,
  });
  await phone.restartApp();
  await walk.inspectScreen('app-lock', appLock.failed);
  await phone.updateDevice({biometricResult: 'verified'});
  await walk.openScreen(appLock.unlock, 'session-expired', auth.expired.later);
  await walk.openScreen(auth.expired.later, 'session-expired-banner');
});
