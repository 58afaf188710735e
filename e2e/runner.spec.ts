import {buildForm} from '../src/forms/testing/buildForm';
import {
  createCompany,
  createFieldUser,
  publishForm,
  type User,
} from './support/accounts';
import {continueDraft, startVisit} from './support/home';
import type {Phone} from './support/Phone';
import {Runner} from './support/Runner';
import {
  openOfflineHome,
  startOfflineVisit,
  submitAndReconnect,
} from './support/templateVisit';
import {expect, test} from './support/test';

test('acceptance 4: an empty required field disables Submit and is highlighted', async ({
  openPhone,
}) => {
  const {phone, runner} = await startOfflineVisit(openPhone, 'vehicleCheck');
  await runner.openOverview();
  await phone.pressButton('Review');
  await expect(phone.getButton('Submit')).toBeDisabled();

  await phone.pressButton(/^10,001 lb or more/);

  const error = runner.getQuestion('10,001 lb or more?').getByRole('alert');
  await expect(error).toHaveText('Answer this to go on.');
  await expect(error).toBeInViewport();
});

test('a killed app reopens on the same step with a half-typed note', async ({
  openPhone,
}) => {
  const {phone, runner} = await startOfflineVisit(openPhone, 'vehicleCheck');
  await runner.openOverview();
  await phone.pressButton(/^Walk around/);
  await runner.chooseAnswer('Tires', 'Fail');
  await phone
    .getField('Note on Tires')
    .pressSequentially('Nail in the rear le');

  await phone.restartApp();
  await continueDraft(phone);

  await expect(phone.getField('Note on Tires')).toHaveValue(
    'Nail in the rear le',
  );
});

test('a bad answer is selected before its note opens', async ({openPhone}) => {
  const {phone, runner} = await startOfflineVisit(openPhone, 'vehicleCheck');
  await runner.openOverview();
  await phone.pressButton(/^Walk around/);
  const fail = runner.getQuestion('Tires').getByRole('radio', {name: 'Fail'});

  const firstRender = await fail.evaluate(async (element: HTMLElement) => {
    element.click();
    // React commits an urgent update in a microtask, and a transition in a later task.
    await Promise.resolve();
    return {
      checked: element.ariaChecked,
      noteCount: document.querySelectorAll('textarea').length,
    };
  });

  expect(firstRender).toEqual({checked: 'true', noteCount: 0});
  await expect(phone.getField('Note on Tires')).toBeVisible();
});

test('an all-pass vehicle check takes at most 20 taps from Home', async ({
  openPhone,
}) => {
  const {phone, runner, company} = await openOfflineHome(
    openPhone,
    'vehicleCheck',
  );
  const taps = await phone.page.evaluateHandle(() => {
    const counter = {count: 0};
    window.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  async function tapAndType(label: string, text: string) {
    await phone.getField(label).click();
    await phone.page.keyboard.type(text);
  }

  await startVisit(phone, 'Vehicle check');
  await tapAndType('Unit or plate', 'Van 12');
  await tapAndType('Odometer', '48210');
  await runner.chooseAnswer('When is this check?', 'Before the trip');
  await runner.chooseAnswer('Towing a trailer?', 'No');
  await runner.chooseAnswer('10,001 lb or more?', 'No');
  await runner.openNextPage();
  await phone.pressButton('Pass the rest');
  await runner.chooseAnswer('Any new damage?', 'No');
  await runner.openNextPage();
  await phone.pressButton('Pass the rest');
  await runner.openNextPage();
  await runner.chooseAnswer('Vehicle condition', 'Safe to drive');
  await tapAndType('Driver’s name', 'Ana Ruiz');
  await runner.chooseAnswer('Did you check all of this yourself?', 'Yes');
  await runner.openNextPage();
  const visit = await submitAndReconnect(runner, company);

  const {count} = await taps.jsonValue();
  expect(count).toBeGreaterThan(0);
  expect(count).toBeLessThanOrEqual(20);
  expect(visit).toMatchObject({flags: [], badResultCount: 0});
});

test('a 60-item punch list takes a photo and a description an item', async ({
  openPhone,
}) => {
  test.slow();
  const itemCount = 60;
  const {phone, runner, company} = await startOfflineVisit(
    openPhone,
    'punchList',
  );
  await runner.chooseAnswer('Kind of walk', 'Our own check');
  await runner.chooseAnswer('Anything to fix?', 'Yes');
  await runner.openNextPage();

  await phone.pressButton('Add photos');
  await phone.pressButton('Take photo');
  for (let number = 2; number <= itemCount; number++) {
    await phone.pressButton('Next item');
    await phone.pressButton('Take photo');
  }
  await phone.pressButton(/^Done/);
  await phone.pressButton(`All ${itemCount}`);
  await phone.pressButton(/Item 1 /);
  await phone.getField('Room or place').fill('Kitchen');
  await phone.getField('What needs fixing?').fill('Chip 1');
  await phone.pressButton(/^Trade:/);
  await phone.getRole('radio', 'Paint').click();
  await runner.chooseAnswer('Item status', 'Open');
  for (let number = 2; number <= itemCount; number++) {
    await phone.pressButton('Next unfinished');
    await expect(phone.getRole('heading', `Item ${number}`)).toBeVisible();
    await phone.getField('What needs fixing?').fill(`Chip ${number}`);
  }
  await runner.openNextPage();
  await phone.pressButton('Today');
  await runner.openNextPage();
  const visit = await submitAndReconnect(runner, company);

  expect(visit).toMatchObject({flags: [], badResultCount: itemCount});
  expect(visit.content.photos).toHaveLength(itemCount);
});

test('a 14-room measure adds up as it is keyed in', async ({openPhone}) => {
  test.slow();
  const {phone, runner} = await startOfflineVisit(openPhone, 'measure');
  await phone.getRole('checkbox', 'Flooring').click();
  await runner.chooseAnswer('Kind of measure', 'For an estimate');
  await runner.openNextPage();
  await runner.chooseAnswer('New floor', 'Tile');
  await runner.chooseAnswer('Subfloor', 'Concrete');
  await phone.getField('Waste').fill('10');

  for (let number = 1; number <= 14; number++) {
    if (number > 1) {
      await phone.pressButton('Add another');
    }
    await phone.getField('Room').fill(`Office ${number}`);
    await phone.getField('Length').click();
    await runner.pressKeys(
      '1',
      '2',
      'ft',
      '6',
      'Next',
      '1',
      '0',
      'ft',
      '3',
      'Done',
    );
    await runner.takePhotos('Room photos', 1);
  }
  await expect(runner.getQuestion('Area')).toContainText('1793.8 sq ft');
  await runner.openNextPage();
  await phone.getField('Tile per carton').fill('23,4');

  await expect(phone.getText('1973.1 sq ft')).toBeVisible();
  await expect(runner.getQuestion('Cartons of tile')).toContainText('85');
});

test.describe('a step of 300 questions', () => {
  const definition = buildForm([
    {
      id: 'Checks',
      fields: Array.from({length: 300}, (_, index) => ({
        id: `check${index}`,
        // Notes are taller than the height that is assumed for an unmounted card.
        type: index % 2 === 0 ? 'note' : 'passFail',
        required: index === 251,
      })),
    },
  ]);

  async function openLongStep(openPhone: (user: User) => Promise<Phone>) {
    const company = await createCompany();
    await publishForm(company, definition);
    const phone = await openPhone(await createFieldUser(company));
    await startVisit(phone, definition.titleEn);
    return {phone, runner: new Runner(phone)};
  }

  test('scrolls to a missing answer near its end', async ({openPhone}) => {
    const {phone, runner} = await openLongStep(openPhone);

    await phone.pressButton('1 answer left');

    await expect(
      runner.getQuestion('check251').getByRole('alert'),
    ).toBeInViewport();
    await expect(runner.getQuestion('check253')).toBeInViewport();
  });

  test('keeps the focus in an input that scrolls away', async ({openPhone}) => {
    const {phone, runner} = await openLongStep(openPhone);
    await phone.getField('check0').pressSequentially('Loose');

    await runner.scrollToQuestion('check60');

    await expect(runner.getQuestion('check1')).not.toBeAttached();
    await expect(phone.getField('check0')).toBeFocused();
  });
});
