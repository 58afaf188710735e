import {randomUUID} from 'node:crypto';
import {
  addMember,
  applyOperation,
  createCompany,
  createUser,
} from './support/accounts';
import {waitForMailedCode} from './support/mailbox';
import {getCompanySwitcher, switchCompany} from './support/navigation';
import {expect, test} from './support/test';

test('a join request opens the company by itself once approved', async ({
  openPhone,
}) => {
  const company = await createCompany('Sample Builders');
  const user = await createUser('Ana Ruiz');
  const phone = await openPhone(user);
  await phone.pressButton(/^Ask to join/);
  await phone
    .getField('Company code')
    .fill(company.joinCode.toLowerCase().replace(/.{4}/, '$& '));
  await phone.pressButton('Send request');
  await expect(phone.getText('Waiting for approval')).toBeVisible();

  const {data: account} = await user.client.getAccount();
  await applyOperation(company.admin, company, 'member.approve', {
    membershipId: account.memberships[0]!.id,
    role: 'field',
    hasFieldRole: false,
  });

  await expect(getCompanySwitcher(phone)).toHaveAccessibleName(
    /^Sample Builders, Field crew/,
  );
});

test('an invited user proves the mailbox and joins', async ({openPhone}) => {
  const company = await createCompany('Sample Builders');
  const user = await createUser('Dana Kim');
  await applyOperation(company.admin, company, 'member.invite', {
    membershipId: randomUUID(),
    email: user.email,
    role: 'manager',
  });
  const phone = await openPhone(user);

  await phone.pressButton('Confirm email');
  await phone
    .getField('6-digit code')
    .fill(await waitForMailedCode(user.email));
  await phone.pressButton('Accept');

  await expect(getCompanySwitcher(phone)).toHaveAccessibleName(
    /^Sample Builders, Manager/,
  );
});

test('the chosen company is remembered after a restart', async ({
  openPhone,
}) => {
  const {admin} = await createCompany('Sample Builders');
  await addMember(await createCompany('Pisos Peña'), admin, 'viewer');
  const phone = await openPhone(admin);
  await phone.pressButton(/^Sample Builders/);

  await switchCompany(phone, 'Pisos Peña');
  await expect(getCompanySwitcher(phone)).toHaveAccessibleName(/^Pisos Peña/);
  await phone.restartApp();

  await expect(getCompanySwitcher(phone)).toHaveAccessibleName(
    /^Pisos Peña, Viewer/,
  );
});
