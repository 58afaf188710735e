import {createHash} from 'node:crypto';
import type {Locator, Page} from '@playwright/test';
import {addExifBlock} from '../src/testing/jpegFiles';
import type {Company} from './support/accounts';
import {
  PHOTO_FIELD_LABEL,
  reviewAndSubmit,
  startPhotoVisit,
  waitForCardPhotos,
} from './support/photos';
import {expect, test} from './support/test';
import {listServerVisits} from './support/visits';

/** Corner colors in reading order: red, green, blue, white. */
const UPRIGHT_CORNERS = ['f00', '0f0', '00f', 'fff'];
const STORED_CORNERS_BY_ORIENTATION = new Map([
  [1, UPRIGHT_CORNERS],
  [3, ['fff', '00f', '0f0', 'f00']],
  [5, ['f00', '00f', '0f0', 'fff']],
  [6, ['0f0', 'fff', 'f00', '00f']],
]);

async function createExifFile(
  page: Page,
  orientation: number,
  corners: string[],
) {
  const base64 = await page.evaluate(colors => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 800,
      height: 800,
    });
    const context = canvas.getContext('2d')!;
    colors.forEach((color, index) => {
      context.fillStyle = `#${color}`;
      context.fillRect(
        (index % 2) * 400,
        Math.floor(index / 2) * 400,
        400,
        400,
      );
    });
    return canvas.toDataURL('image/jpeg').split(',')[1]!;
  }, corners);
  const buffer = Buffer.from(
    addExifBlock(Buffer.from(base64, 'base64'), {orientation}),
  );
  return {name: `${orientation}.jpg`, mimeType: 'image/jpeg', buffer};
}

function readCorners(container: Locator) {
  return container.locator('img').evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = new OffscreenCanvas(2, 2).getContext('2d')!;
    context.drawImage(image, 0, 0, 2, 2);
    const digits = [...context.getImageData(0, 0, 2, 2).data].map(value =>
      value > 127 ? 'f' : '0',
    );
    return [0, 4, 8, 12].map(offset =>
      digits.slice(offset, offset + 3).join(''),
    );
  });
}

async function waitForVisit(company: Company, photoCount: number) {
  await expect
    .poll(
      async () => (await listServerVisits(company))[0]?.receivedMediaIds.length,
    )
    .toBe(photoCount);
  return (await listServerVisits(company))[0]!;
}

test('acceptance 5: five burst photos taken with no signal reach the dashboard', async ({
  openPhone,
}) => {
  const {company, phone, runner} = await startPhotoVisit(openPhone);
  const officePhone = await openPhone(company.admin);
  await phone.updateDevice({isOnline: false});

  await runner.takePhotos(PHOTO_FIELD_LABEL, 5);
  await reviewAndSubmit(runner);
  await expect(phone.getText('Saved on this phone')).toBeVisible();
  expect(await listServerVisits(company)).toEqual([]);
  await phone.updateDevice({isOnline: true});

  await expect(phone.getText('Visit sent')).toBeVisible();
  for (const {id, sha256} of (await waitForVisit(company, 5)).content.photos) {
    const {data} = await company.admin.client.downloadMedia(id, {
      responseType: 'arraybuffer',
    });
    expect(
      createHash('sha256')
        .update(Buffer.from(data as unknown as ArrayBuffer))
        .digest('hex'),
    ).toBe(sha256);
  }
  await waitForCardPhotos(officePhone, 5);
});

test('walk and shoot takes two taps an item, and the descriptions come afterwards', async ({
  openPhone,
}) => {
  const {company, phone, runner} = await startPhotoVisit(openPhone, {
    itemLabelEn: 'Item',
    itemLabelEs: '',
  });

  await phone.pressButton(/^Walk and shoot/);
  for (let itemCount = 0; itemCount < 3; itemCount++) {
    await phone.pressButton('Take photo');
    await phone.pressButton('Next item');
  }
  await phone.pressButton('Done · 3');
  await phone.getField('Description').fill('Scuffed wall');
  await reviewAndSubmit(runner);

  const {instances, photos, answers} = (await waitForVisit(company, 3)).content;
  expect(photos.map(photo => photo.instanceId)).toEqual(
    instances.map(({id}) => id),
  );
  expect(answers[`description:${instances[0]!.id}`]?.value).toBe(
    'Scuffed wall',
  );
});

test('library photos are upright and unmirrored in thumbnails and the viewer', async ({
  openPhone,
}) => {
  const {phone} = await startPhotoVisit(openPhone);
  const files = await Promise.all(
    Array.from(STORED_CORNERS_BY_ORIENTATION, entry =>
      createExifFile(phone.page, ...entry),
    ),
  );

  await phone.pressButton('Add photos');
  await phone.pickFiles('Choose from library', files);

  for (const number of [1, 2, 3, 4]) {
    expect(await readCorners(phone.getButton(`Photo ${number}`))).toEqual(
      UPRIGHT_CORNERS,
    );
    await phone.pressButton(`Photo ${number}`);
    const fullPhoto = phone.getRole('img', 'Photo').locator('..');
    await expect(fullPhoto).toHaveCount(1);
    expect(await readCorners(fullPhoto)).toEqual(UPRIGHT_CORNERS);
    await phone.pressButton('Close');
  }
});

test('an arrow drawn on a photo reaches the server as a shape', async ({
  openPhone,
}) => {
  const {company, phone, runner} = await startPhotoVisit(openPhone);
  await runner.takePhotos(PHOTO_FIELD_LABEL, 1);
  await runner
    .getQuestion(PHOTO_FIELD_LABEL)
    .getByRole('button', {name: 'Photo 1'})
    .click();
  await phone.pressButton('Mark up');
  await phone.getRole('radio', 'Yellow').click();

  const {x, y, width, height} = (await phone
    .getRole('img', 'Photo')
    .boundingBox())!;
  await phone.page.mouse.move(x + width / 4, y + height / 4);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width / 2, y + height / 2, {steps: 4});
  await phone.page.mouse.up();
  await phone.pressButton('Done');
  await phone.pressButton('Close');
  await reviewAndSubmit(runner);

  const points = [0.25, 0.5].map(value => ({
    x: expect.closeTo(value),
    y: expect.closeTo(value),
  }));
  expect((await waitForVisit(company, 1)).content.photos).toMatchObject([
    {markup: [{kind: 'arrow', color: 'yellow', points}]},
  ]);
});
