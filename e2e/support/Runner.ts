import {expect, type Locator} from '@playwright/test';
import {formatLength} from '../../src/forms/formatLength';
import {getLabel, getOptionLabel} from '../../src/forms/labels';
import * as en from '../../src/i18n/en';
import * as es from '../../src/i18n/es';
import type {
  AnswerValue,
  ChoiceField,
  FormField,
  Language,
} from '../../src/types';
import type {Phone} from './Phone';

type BinaryValue = 'pass' | 'fail' | 'yes' | 'no' | 'na';

const MOUNT_TIMEOUT_MS = 200;

/** The actions of a user in the open runner. */
export class Runner {
  readonly texts: typeof en | typeof es;

  constructor(
    readonly phone: Phone,
    readonly language: Language = 'en',
  ) {
    this.texts = {en, es}[language];
  }

  getQuestion(label: string): Locator {
    return this.phone.getRole('group', label);
  }

  /** Pages through the step, since a long one mounts only the questions near the viewport. */
  async scrollToQuestion(label: string): Promise<void> {
    const question = this.getQuestion(label);
    const list = this.phone.page.getByTestId('question-list');
    await expect(async () => {
      if (!(await question.isVisible())) {
        await list.evaluate(element => {
          const {scrollTop, clientHeight, scrollHeight} = element;
          const nextTop = scrollTop + clientHeight;
          element.scrollTop = nextTop + 1 < scrollHeight ? nextTop : 0;
        });
      }
      await question.evaluate(element => element.scrollIntoView(), null, {
        timeout: MOUNT_TIMEOUT_MS,
      });
    }).toPass({intervals: [0]});
  }

  async chooseAnswer(label: string, answer: string): Promise<void> {
    await this.getQuestion(label)
      .getByRole('radio', {name: answer, exact: true})
      .click();
  }

  async pressKeys(...keys: string[]): Promise<void> {
    const keypad = this.phone.getRole(
      'toolbar',
      this.texts.runner.keypad.label,
    );
    for (const name of keys) {
      await keypad.getByRole('button', {name, exact: true}).click();
    }
  }

  async takePhotos(label: string, photoCount: number): Promise<void> {
    const {camera, photos} = this.texts;
    await this.getQuestion(label)
      .getByRole('button', {name: photos.takePhotos})
      .click();
    for (let index = 0; index < photoCount; index++) {
      await this.phone.pressButton(camera.shutter);
    }
    await this.phone.pressButton(
      camera.doneWithCount.replace('{{photoCount}}', String(photoCount)),
    );
  }

  /** For a photo field, `value` is the number of photos to take. */
  async enterValue(field: FormField, value: AnswerValue): Promise<void> {
    const {common, runner} = this.texts;
    const label = getLabel(field, this.language);
    const question = this.getQuestion(label);
    switch (field.type) {
      case 'passFail':
      case 'yesNo':
        return this.chooseAnswer(label, runner.question[value as BinaryValue]);
      case 'choice':
      case 'multipleChoice':
        return this.chooseOptions(field, [value].flat());
      case 'date':
      case 'time':
        await this.openPicker(label);
        await this.phone.page
          .getByTestId('date-time-picker')
          .fill(String(value));
        return this.phone.pressButton(common.done);
      case 'measure':
        await question
          .getByRole('textbox')
          .fill(formatLength(Number(value), field.unit));
        return this.pressKeys(runner.keypad.hide);
      case 'photos':
        return this.takePhotos(label, Number(value));
      default:
        return this.phone.getField(label).fill(String(value));
    }
  }

  /** Presses Next, or Review on the last step. */
  async openNextPage(): Promise<void> {
    const {common, runner} = this.texts;
    await this.phone
      .getButton(common.next)
      .or(this.phone.getButton(runner.review.title))
      .click();
  }

  async openOverview(): Promise<void> {
    await this.phone.pressButton(
      new RegExp(`${this.texts.runner.overview.title}$`),
    );
  }

  /** Presses Submit on Review, and waits for the confirmation. */
  async submitVisit(): Promise<void> {
    await this.phone.pressButton(this.texts.runner.review.finish.visit);
    await expect(this.phone.getButton(this.texts.common.done)).toBeVisible();
  }

  private async openPicker(label: string): Promise<void> {
    await this.getQuestion(label)
      .getByRole('button', {name: `${label}: `})
      .click();
  }

  private async chooseOptions(
    field: ChoiceField,
    optionIds: AnswerValue[],
  ): Promise<void> {
    const label = getLabel(field, this.language);
    const question = this.getQuestion(label);
    const role = field.type === 'choice' ? 'radio' : 'checkbox';
    await expect(question).toBeVisible();
    const hasSheet = (await question.getByRole(role).count()) === 0;
    if (hasSheet) {
      await this.openPicker(label);
    }
    const container = hasSheet ? this.phone.getRole('dialog') : question;
    for (const option of field.options.filter(({id}) =>
      optionIds.includes(id),
    )) {
      const name = getOptionLabel(option, this.language);
      await container.getByRole(role, {name, exact: true}).click();
    }
    if (hasSheet && role === 'checkbox') {
      await this.phone.pressButton(this.texts.common.done);
    }
  }
}
