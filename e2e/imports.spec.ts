import {writeFileSync} from 'node:fs';
import {
  type Company,
  createCompany,
  createUniqueEmail,
  PASSWORD,
} from './support/accounts';
import {getVisitCards} from './support/home';
import {waitForMailedCode} from './support/mailbox';
import type {Phone} from './support/Phone';
import {runRondaCommand} from './support/stack';
import {expect, test} from './support/test';

function runImport(company: Company, kind: string, lines: string[]) {
  const path = test.info().outputPath(`${kind}.csv`);
  writeFileSync(path, lines.join('\n'));
  runRondaCommand(['import', kind, path, '--company', company.joinCode]);
}

async function chooseCustomerFile(phone: Phone, lines: string[]) {
  await phone.pickFiles(/^Choose (a|another) file$/, {
    name: 'customers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

test('an imported user sets a password from the mailed code and opens an old measure', async ({
  openPhone,
}) => {
  const company = await createCompany();
  const email = createUniqueEmail();
  runImport(company, 'users', ['Name,Email', `Luis Mora,${email}`]);
  runImport(company, 'visits', [
    'Date,Form,Measured by,Customer,Site,Work order,Room,Length,Width (ft)',
    `2025-03-02,Floor measure,${email},Oak Homes,Lot 18,WO-1042,Kitchen,12' 6 3/8",10.25`,
  ]);
  const phone = await openPhone();

  await phone.getField('Email').fill(email);
  await phone.pressButton('Forgot password or first time here?');
  await phone.pressButton('Send code');
  await phone.getField('6-digit code').fill(await waitForMailedCode(email));
  await phone.getField('New password').fill(PASSWORD);
  await phone.pressButton('Save and sign in');
  await phone.pressButton(/^Search/);
  await phone.getRole('searchbox').fill('wo1042');
  await getVisitCards(phone, 'Floor measure').click();

  await expect(phone.getText(/brought in from earlier records/)).toBeVisible();
  await expect(phone.getText('12′ 6 3/8″')).toBeVisible();
  await expect(phone.getText('10′ 3″')).toBeVisible();
});

test('an admin imports customers after fixing a shifted row', async ({
  openPhone,
}) => {
  const {admin} = await createCompany();
  const phone = await openPhone(admin);
  await phone.openTab('Customers');
  await phone.pressButton('Import customers');

  await chooseCustomerFile(phone, [
    'Customer,Site',
    'Oak Homes,Lot 18',
    'Peña, Inc,Lot 2',
  ]);
  await expect(phone.getRole('alert')).toContainText('Row 3');
  await chooseCustomerFile(phone, [
    'Customer,Site',
    'Oak Homes,Lot 18',
    '"Peña, Inc",Lot 2',
  ]);
  await phone.pressButton('Import');

  await expect(phone.getButton(/^Peña, Inc/)).toBeVisible();
});
