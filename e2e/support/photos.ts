import {expect} from '@playwright/test';
import type {FormDefinition, FormStep} from '../../src/types';
import {
  createCompany,
  createFieldUser,
  publishForm,
  type User,
} from './accounts';
import {getVisitCards, startVisit} from './home';
import type {Phone} from './Phone';
import {Runner} from './Runner';

export const PHOTO_FORM_TITLE = 'Photo log';
export const PHOTO_FIELD_LABEL = 'Work area photos';

function buildPhotoForm(repeat: FormStep['repeat']): FormDefinition {
  return {
    titleEn: PHOTO_FORM_TITLE,
    titleEs: '',
    icon: 'house',
    tone: 'teal',
    customerRequirement: 'none',
    allowPassRemaining: false,
    steps: [
      {
        id: 'area',
        labelEn: 'Work area',
        labelEs: '',
        repeat,
        fields: [
          {
            id: 'photos',
            type: 'photos',
            labelEn: PHOTO_FIELD_LABEL,
            labelEs: '',
            required: true,
          },
          {
            id: 'description',
            type: 'text',
            labelEn: 'Description',
            labelEs: '',
          },
        ],
      },
    ],
  };
}

/** Opens the runner, in a new company, on a one-step form with a photo field. */
export async function startPhotoVisit(
  openPhone: (user: User) => Promise<Phone>,
  repeat: FormStep['repeat'] = null,
) {
  const company = await createCompany();
  await publishForm(company, buildPhotoForm(repeat));
  const phone = await openPhone(await createFieldUser(company));
  await startVisit(phone, PHOTO_FORM_TITLE);
  return {company, phone, runner: new Runner(phone)};
}

export async function reviewAndSubmit(runner: Runner): Promise<void> {
  await runner.openNextPage();
  await runner.submitVisit();
}

export async function waitForCardPhotos(
  phone: Phone,
  expectedCount: number,
): Promise<void> {
  const countLoadedImages = () =>
    getVisitCards(phone, PHOTO_FORM_TITLE)
      .locator('img')
      .evaluateAll(
        (images: HTMLImageElement[]) =>
          images.filter(image => image.naturalWidth > 0).length,
      );
  await expect.poll(countLoadedImages, {intervals: [50]}).toBe(expectedCount);
}
