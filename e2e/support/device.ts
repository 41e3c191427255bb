import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/preview/device/types';
import type { TestFile } from './devApi';

/** Controls the preview's simulated phone. */
export class Device {
  constructor(private readonly page: Page) {}

  async waitForApp(): Promise<void> {
    await this.page.waitForFunction(() => 'liasseDevice' in window, null, { timeout: 60_000 });
  }

  /** Kills and relaunches the app: storage and the outbox remain, temporary files do not. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForApp();
  }

  /** Resolves once the app has stored a value that contains `text`, so that a restart keeps it. */
  async waitForStoredText(text: string): Promise<void> {
    await expect
      .poll(() => this.page.evaluate((value) => window.liasseDevice.hasStoredText(value), text))
      .toBe(true);
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.liasseDevice.getState());
  }

  setState(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((values) => window.liasseDevice.setState(values), changes);
  }

  /** Moves only the phone's clock; the `advanceClocks` fixture moves the server's too. */
  async advanceClock(seconds: number): Promise<void> {
    const { clockOffsetSeconds } = await this.getState();
    await this.setState({ clockOffsetSeconds: clockOffsetSeconds + seconds });
  }

  /** Leaves the app, lets `seconds` pass on the phone's clock, and returns to the app. */
  async suspendApp(seconds: number): Promise<void> {
    await this.setState({ appStatus: 'background' });
    await this.advanceClock(seconds);
    await this.setState({ appStatus: 'active' });
  }

  pressNotification(id: string): Promise<void> {
    return this.page.evaluate((value) => window.liasseDevice.pressNotification(value), id);
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate((value) => window.liasseDevice.openLink(value), url);
  }

  /** Presses `trigger`, and chooses `files` in the file picker that opens. */
  async pickFiles(trigger: Locator, files: TestFile[] | string[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(files);
  }
}
