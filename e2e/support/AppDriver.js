import {expect} from '@playwright/test';
import {Buffer} from 'node:buffer';
import {readFile} from 'node:fs/promises';
import {at, ms} from '../../test/records';

/** Longer than the 600 ms double-tap interval and the 1 s timer tick. */
const TIMER_ADVANCE_MS = 1100;
/** Android's picker: the field, the date, OK, hour, minute, AM or PM, OK. */
const PICKER_TAP_COUNT = 7;
const RESTORE_TIMEOUT_MS = 60_000;

/**
 * Page object for the app. A `time` parameter is a local time: `15:00` on
 * 2026-06-12, or `06-13 01:00` in 2026.
 */
export class AppDriver {
  /** Taps and key presses so far. */
  tapCount = 0;

  constructor(page) {
    this.page = page;
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  // Screens lower in the stack stay mounted, hence the `visible` filters.
  getField(label) {
    return this.page
      .getByLabel(label, {exact: true})
      .filter({visible: true})
      .last();
  }

  getText(text) {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({visible: true});
  }

  getBackButtons() {
    return this.page.getByLabel(/, back$/);
  }

  getEntryRows() {
    return this.getByTestId(/^entry-/);
  }

  async expectText(text) {
    await expect(this.getText(text)).toBeVisible();
  }

  async expectValues(valuesByTestId) {
    for (const [testId, value] of Object.entries(valuesByTestId)) {
      await expect(this.getByTestId(testId)).toHaveText(value);
    }
  }

  async launchApp(time = '15:00') {
    await this.page.clock.setFixedTime(ms(time));
    await this.page.goto('/');
    await expect(this.getByTestId('clock-state')).toBeVisible();
  }

  async restartApp() {
    await this.waitForStorageWrites();
    await this.page.reload();
    await expect(this.getByTestId('clock-state')).toBeVisible();
  }

  /** A reload aborts open IndexedDB writes. A read transaction completes only after them. */
  waitForStorageWrites() {
    return this.page.evaluate(
      () =>
        new Promise(resolve => {
          const request = window.indexedDB.open('downbook');
          request.onsuccess = () => {
            const database = request.result;
            const transaction = database.transaction(database.objectStoreNames);
            transaction.oncomplete = () => resolve();
          };
        }),
    );
  }

  async setTime(time) {
    await this.page.clock.setFixedTime(ms(time));
    await this.page.clock.fastForward(TIMER_ADVANCE_MS);
  }

  async tapElement(locator) {
    this.tapCount += 1;
    await locator.click();
  }

  tapButton(name) {
    return this.tapElement(this.getButton(name));
  }

  selectOption(name) {
    return this.tapElement(this.page.getByRole('radio', {name, exact: true}));
  }

  toggleSwitch(name) {
    return this.tapElement(this.page.getByRole('switch', {name}));
  }

  async navigateBack() {
    const stackDepth = await this.getBackButtons().count();
    await this.tapBackButton();
    await expect(this.getBackButtons()).toHaveCount(stackDepth - 1);
  }

  tapBackButton() {
    return this.tapElement(this.getBackButtons().last());
  }

  setDateTime(label, time) {
    this.tapCount += PICKER_TAP_COUNT;
    return this.getField(label).fill(at(time).slice(0, 16));
  }

  /** Taps Save, and waits until the form has closed. */
  async saveForm() {
    await this.tapButton('Save');
    await expect(this.getButton('Save')).toBeHidden();
  }

  async swipeLeft(row) {
    await row.scrollIntoViewIfNeeded();
    const {x, y, width, height} = await row.boundingBox();
    await this.page.mouse.move(x + width - 30, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 60, y + height / 2, {steps: 15});
    await this.page.mouse.up();
  }

  async typeTable(table) {
    await expect(this.getField('Table')).toBeFocused();
    this.tapCount += table.length;
    await this.page.keyboard.type(table);
  }

  /** Fills in the open Start Down sheet. A `game` makes it a Mix down. */
  async confirmDown(table, game) {
    await this.typeTable(table);
    if (game) {
      await this.selectOption('Mix');
      await this.selectOption(game);
    }
    await this.tapButton('Confirm');
  }

  async startDown(table, game) {
    await this.tapButton('Start Down');
    await this.confirmDown(table, game);
  }

  async openDay(date = '2026-06-12') {
    await this.tapButton('History');
    await this.tapElement(this.getByTestId(`day-${date}`));
  }

  async openBackupScreen() {
    await this.tapButton('Settings');
    await this.tapButton('Export & Backup');
  }

  async navigateHome() {
    while (!(await this.getByTestId('clock-state').isVisible())) {
      await this.navigateBack();
    }
  }

  /** Taps `buttonName`, and returns the file that the share service received. */
  async shareFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapButton(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  /** Starts and ends on Home. */
  async exportRecords() {
    await this.openBackupScreen();
    const {text} = await this.shareFile('Export all');
    await this.navigateHome();
    return JSON.parse(text);
  }

  async pickRestoreFile(text) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton('Restore from file'),
    ]);
    await fileChooser.setFiles({
      name: 'records.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  /** `mode` is the button's name: `Replace` or `Merge`. */
  async confirmRestore(mode) {
    await this.tapButton(mode);
    await expect(this.getButton('Undo')).toBeVisible({
      timeout: RESTORE_TIMEOUT_MS,
    });
  }

  /** Starts and ends on Home. */
  async importRecords(exportFile) {
    await this.openBackupScreen();
    await this.pickRestoreFile(JSON.stringify(exportFile));
    await this.confirmRestore('Replace');
    await this.navigateHome();
  }
}
