import {expect, type FileChooser, type Locator} from '@playwright/test';
import type {Language} from '../../../src/types';
import type {Phone} from '../../support/Phone';
import {Runner} from '../../support/Runner';
import {waitForStableScreen} from './stableScreen';

type Texts = Runner['texts'];
type ControlRole = 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';

/** Matches a whole translation, with any value for each of its placeholders. */
function buildTextPattern(translation: string): RegExp {
  const parts = translation
    .split(/{{\w+}}/)
    .map(part => part.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&'));
  return new RegExp(`^${parts.join('.+')}$`);
}

/** Moves through the app in either language, by the texts of its translation files. */
export class Walk {
  readonly runner: Runner;
  readonly texts: Texts;

  constructor(
    readonly phone: Phone,
    readonly language: Language,
    private readonly runInspector: (
      screenName: string,
      scrollTarget?: Locator,
    ) => Promise<void>,
  ) {
    this.runner = new Runner(phone, language);
    this.texts = this.runner.texts;
  }

  /** Inspects the screen once it has loaded and shows `expectedText`. */
  async inspectScreen(
    screenName: string,
    expectedText?: string,
  ): Promise<void> {
    if (expectedText) {
      await this.waitForText(expectedText);
    }
    await waitForStableScreen(this.phone.page);
    await expect(this.getSkeletons()).toHaveCount(0);
    await this.runInspector(screenName);
  }

  /** Inspects the screen scrolled to `text`, which a small display shows only further down. */
  async inspectScreenAt(screenName: string, text: string): Promise<void> {
    await this.waitForText(text);
    await waitForStableScreen(this.phone.page);
    await this.runInspector(screenName, this.findText(text));
  }

  async inspectLoadingScreen(screenName: string): Promise<void> {
    await expect(this.getSkeletons().first()).toBeVisible();
    await this.runInspector(screenName);
  }

  /** Presses the button `label` and inspects what it opens. */
  async openScreen(
    label: string,
    screenName: string,
    expectedText?: string,
  ): Promise<void> {
    await this.pressControl(label);
    await this.inspectScreen(screenName, expectedText);
  }

  /** Inspects the screen behind the button `label`, and returns. */
  async visitScreen(
    label: string,
    screenName: string,
    expectedText?: string,
  ): Promise<void> {
    await this.openScreen(label, screenName, expectedText);
    await this.goBack();
  }

  /** Inspects the sheet or dialog behind the button `label`, and closes it. */
  async visitOverlay(label: string, screenName: string): Promise<void> {
    await this.openScreen(label, screenName);
    await this.closeOverlay();
  }

  async inspectTab(
    tab: keyof Texts['common']['tabs'],
    screenName: string,
    expectedText?: string,
  ): Promise<void> {
    await this.phone.openTab(this.texts.common.tabs[tab]);
    await this.inspectScreen(screenName, expectedText);
  }

  async waitForText(text: string): Promise<void> {
    await expect(this.findText(text)).toBeVisible();
  }

  /** Presses the first control of the top sheet or screen that is named `label` or shows it. */
  async pressControl(
    label: string,
    role: ControlRole = 'button',
  ): Promise<void> {
    const {page} = this.phone;
    await waitForStableScreen(page);
    const dialogs = page.getByRole('dialog');
    const container = (await dialogs.count()) > 0 ? dialogs.last() : page;
    const name = buildTextPattern(label);
    const nameWithValue = buildTextPattern(`${label}: {{value}}`);
    await container
      .getByRole(role, {name})
      .or(container.getByRole(role, {name: nameWithValue}))
      .or(container.getByRole(role).filter({has: page.getByText(name)}))
      .first()
      .click();
  }

  async chooseFile(
    label: string,
    file: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const fileChooser = this.phone.page.waitForEvent('filechooser');
    await this.pressControl(label);
    await (await fileChooser).setFiles(file);
  }

  /** Takes photos in the open camera, and waits until the last one is saved. */
  async shootPhotos(photoCount: number): Promise<void> {
    const {camera, photos} = this.texts;
    for (let index = 0; index < photoCount; index++) {
      await this.phone.pressButton(camera.shutter);
    }
    await expect(
      this.phone.getButton(buildTextPattern(photos.photoNumber)),
    ).toHaveCount(photoCount);
  }

  async goBack(): Promise<void> {
    await this.pressControl(this.texts.common.back);
  }

  async closeOverlay(): Promise<void> {
    await expect(this.phone.getRole('dialog').last()).toBeVisible();
    await this.phone.page.keyboard.press('Escape');
  }

  private findText(text: string): Locator {
    return this.phone.getText(buildTextPattern(text)).first();
  }

  private getSkeletons(): Locator {
    return this.phone.getRole('progressbar', this.texts.common.loading);
  }
}
