import {createCompany, createUser, PASSWORD} from './support/accounts';
import {waitForMailedCode} from './support/mailbox';
import {getCompanySwitcher, openMoreRow, signOut} from './support/navigation';
import {createFirstCompany, signUp} from './support/onboarding';
import {expect, test} from './support/test';

const NEW_PASSWORD = 'a brand new password';

test('a new user signs up, creates a company and stays signed in without signal', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await signUp(phone, 'Dana Kim');
  await createFirstCompany(phone, 'Oak Homes');
  await expect(getCompanySwitcher(phone)).toBeVisible();
  await phone.updateDevice({isOnline: false});
  await phone.restartApp();

  await expect(getCompanySwitcher(phone)).toHaveAccessibleName(
    /^Oak Homes, Admin/,
  );
});

test('a user sets a new password with the mailed code', async ({openPhone}) => {
  const user = await createUser('Ana Ruiz');
  const phone = await openPhone();

  await phone.getField('Email').fill(user.email.toUpperCase());
  await phone.pressButton('Forgot password or first time here?');
  await phone.pressButton('Send code');
  await phone
    .getField('6-digit code')
    .fill(await waitForMailedCode(user.email));
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.pressButton('Save and sign in');
  await signOut(phone);
  await phone.signIn(user.email, NEW_PASSWORD);

  await expect(phone.getText('Welcome, Ana')).toBeVisible();
});

test('a session ended from another phone resumes after sign-in', async ({
  openPhone,
}) => {
  const {admin} = await createCompany();
  const phone = await openPhone(admin);
  await phone.updateDevice({isOnline: false});

  await admin.client.changePassword({
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  await phone.updateDevice({isOnline: true});
  await phone.getField('Password').fill(NEW_PASSWORD);
  await phone.pressButton('Sign in');

  await openMoreRow(phone, 'Sync status');
  await expect(phone.getButton('Check for updates')).toBeEnabled();
});

test('a deleted account cannot sign in', async ({openPhone}) => {
  const user = await createUser('Ana Ruiz');
  const phone = await openPhone(user);

  await phone.pressButton(/^Your account/);
  await phone.pressButton('Delete account');
  await phone.getField('Password').fill(PASSWORD);
  await phone.pressButton('Delete my account');
  await phone.getField('Email').fill(user.email);
  await phone.getField('Password').fill(PASSWORD);
  await phone.pressButton('Sign in');

  await expect(phone.getText('Wrong email or password.')).toBeVisible();
});
