import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import type {DeviceState} from '../../dev/standIns/types';
import {PASSWORD} from './accounts';
import {getStack} from './stack';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** One simulated phone. Its locators match whole names, on the visible screen only. */
export class Phone {
  constructor(readonly page: Page) {}

  async openApp(): Promise<void> {
    const {previewUrl, apiUrl} = getStack();
    await this.page.goto(`${previewUrl}/app.html?apiUrl=${apiUrl}`);
  }

  /** Kills the app and opens it again. */
  async restartApp(): Promise<void> {
    await this.page.evaluate(() => window.rondaDevice.saveDatabases());
    await this.page.reload();
  }

  async updateDevice(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      state => window.rondaDevice.updateState(state),
      changes,
    );
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.rondaDevice.getState());
  }

  getRole(role: Role, name?: Name): Locator {
    return this.page.getByRole(role, {name, exact: true});
  }

  getButton(name: Name): Locator {
    return this.getRole('button', name);
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getField(label: Name): Locator {
    return this.page
      .getByLabel(label, {exact: true})
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  /** Presses the button `name`, and picks `files` in the picker that it opens. */
  async pickFiles(
    name: Name,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(name);
    await (await fileChooser).setFiles(files);
  }

  async openTab(name: Name): Promise<void> {
    await this.getRole('tab', name).click();
  }

  async signIn(email: string, password = PASSWORD): Promise<void> {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
    await expect(this.getField('Password')).toBeHidden();
  }
}
