import {expect, type Locator} from '@playwright/test';
import type {FormVersionRecord} from '../../src/types';
import type {Company} from './accounts';
import {openMoreRow} from './navigation';
import type {Phone} from './Phone';

const DRAG_MOVE_COUNT = 12;
const DRAG_START_TIMEOUT_MS = 3000;

export async function listServerVersions(
  company: Company,
): Promise<FormVersionRecord[]> {
  const {data} = await company.admin.client.pullChanges(company.id);
  return data.formVersions.sort((left, right) => left.version - right.version);
}

/** The actions of an admin in the form builder. */
export class FormBuilder {
  constructor(readonly phone: Phone) {}

  /** Returns the row, radio button or accordion whose title is `title`. */
  getRow(title: string | RegExp, role: 'button' | 'radio' = 'button'): Locator {
    const {page} = this.phone;
    return page
      .getByRole(role)
      .filter({has: page.getByText(title, {exact: true})});
  }

  async startFromTemplate(title: string): Promise<void> {
    await this.openGallery();
    await this.getRow(title).click();
    await this.phone.pressButton('Use this template');
  }

  async openGallery(): Promise<void> {
    await openMoreRow(this.phone, 'Forms');
    await this.phone.pressButton(/^(Start from template|New form)$/);
  }

  async openForm(title: string): Promise<void> {
    await openMoreRow(this.phone, 'Forms');
    await this.getRow(title).click();
  }

  async chooseOption(label: string, option: string): Promise<void> {
    await this.phone.pressButton(new RegExp(`^${label}:`));
    await this.getRow(option, 'radio').click();
  }

  async closeSheet(): Promise<void> {
    await this.phone.pressButton('Done');
    await expect(this.phone.getRole('dialog')).toBeHidden();
  }

  /** Adds to the last expanded step, and leaves the question's sheet open. */
  async addQuestion(type: string, label: string): Promise<void> {
    await this.phone.getButton('Add question').last().click();
    await this.getRow(type, 'radio').click();
    await this.phone.getField('Question in English').fill(label);
  }

  async renameForm(
    language: 'English' | 'Spanish',
    title: string,
  ): Promise<void> {
    await this.getRow('Name and settings').click();
    await this.phone.getField(`Name in ${language}`).fill(title);
    await this.closeSheet();
  }

  /** Holds the step or question `elementId` over `targetId`. Resolves with the target's former y. */
  async dragOver(elementId: string, targetId: string): Promise<number> {
    const {mouse} = this.phone.page;
    const handles = this.getDragHandles(elementId);
    // A list accepts drags only once it has measured its rows. It then draws a floating copy.
    await expect(async () => {
      await mouse.up();
      await handles.first().hover();
      await mouse.down();
      await expect(handles).toHaveCount(2, {timeout: DRAG_START_TIMEOUT_MS});
    }).toPass();
    const source = (await handles.first().boundingBox())!;
    const {y} = (await this.getDragHandles(targetId).boundingBox())!;
    await mouse.move(source.x + source.width / 2, y + source.height / 4, {
      steps: DRAG_MOVE_COUNT,
    });
    return y;
  }

  async dragAbove(elementId: string, siblingId: string): Promise<void> {
    const formerY = await this.dragOver(elementId, siblingId);
    await expect
      .poll(async () => (await this.getDragHandles(siblingId).boundingBox())?.y)
      .toBeGreaterThan(formerY);
    await this.phone.page.mouse.up();
    await expect(this.getDragHandles(elementId)).toHaveCount(1);
  }

  async publishVersion(version: number): Promise<void> {
    await this.phone.pressButton(`Publish version ${version}`);
    await this.phone.pressButton('Publish now');
    await expect(
      this.phone.getText(new RegExp(`^Version ${version} · `)),
    ).toBeVisible();
  }

  private getDragHandles(elementId: string): Locator {
    return this.phone.page.getByTestId(`drag-${elementId}`);
  }
}
