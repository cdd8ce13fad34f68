const {readFile} = require('node:fs/promises');
const {test: base, expect} = require('@playwright/test');

/** "15:00" is on 2026-06-12, and "06-13 01:00" in 2026. */
const wall = time =>
  `2026-${(time.length === 5 ? `06-12 ${time}` : time).replace(' ', 'T')}`;

/** The app, driven as a dealer drives it. It counts taps and key presses. */
function createDealer(page) {
  const seen = locator => locator.filter({visible: true});
  const byRole = (role, name) => page.getByRole(role, {name, exact: true});

  const dealer = {
    page,
    taps: 0,
    button: name => byRole('button', name),
    field: label => seen(page.getByLabel(label, {exact: true})).last(),
    text: text => seen(page.getByText(text)).first(),
    id: testID => seen(page.getByTestId(testID)),

    async open(time = '15:00') {
      await page.clock.setFixedTime(`${wall(time)}:00-07:00`);
      await page.goto('/');
      await expect(dealer.id('clock-state')).toBeVisible();
    },
    async restart() {
      // A phone finishes a write after the app is gone. A page does not.
      await page.waitForTimeout(400);
      await page.reload();
      await expect(dealer.id('clock-state')).toBeVisible();
    },
    /** Moves the clock on, past the double-tap guard and to the next tick. */
    async at(time) {
      await page.clock.setFixedTime(`${wall(time)}:00-07:00`);
      await page.clock.fastForward(1100);
    },

    async tap(target) {
      dealer.taps += 1;
      await (target.click ? target : dealer.button(target)).click();
    },
    choose: name => dealer.tap(byRole('radio', name)),
    toggle: name => dealer.tap(byRole('switch', name)),
    back: () => dealer.tap(seen(page.getByLabel(/back$/))),
    pick: (label, time) => dealer.field(label).fill(wall(time)),
    async typeTable(table) {
      await expect(dealer.field('Table')).toBeFocused();
      dealer.taps += table.length;
      await page.keyboard.type(table);
    },
    async confirmDown(table, game) {
      await dealer.typeTable(table);
      if (game) {
        await dealer.choose('Mix');
        await dealer.choose(game);
      }
      await dealer.tap('Confirm');
    },
    async startDown(table, game) {
      await dealer.tap('Start Down');
      await dealer.confirmDown(table, game);
    },
    async swipeLeft(row) {
      await row.scrollIntoViewIfNeeded();
      const {x, y, width, height} = await row.boundingBox();
      await page.mouse.move(x + width - 30, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + 60, y + height / 2, {steps: 15});
      await page.mouse.up();
    },

    async openDay(date = '2026-06-12') {
      await dealer.tap('History');
      await dealer.tap(dealer.id(`day-${date}`));
    },
    async openBackup() {
      await dealer.tap('Settings');
      await dealer.tap('Export & Backup');
    },
    /** Taps a button that shares, and gives what the share sheet got. */
    async share(button) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        dealer.tap(button),
      ]);
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },
    async pickFile(content, button = 'Restore from file') {
      const text =
        typeof content === 'string' ? content : JSON.stringify(content);
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        dealer.tap(button),
      ]);
      await chooser.setFiles({
        name: 'records.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },
    /** From a fresh install's Home, and back to it. */
    async bringRecords(file) {
      await dealer.tap('History');
      await dealer.tap('Restore a backup');
      await dealer.pickFile(file);
      await dealer.tap('Replace');
      await expect(dealer.button('Undo')).toBeVisible({timeout: 60_000});
      await dealer.back();
      await dealer.back();
    },

    /** The preview's panel shows only in a wide window. */
    async atPanel(use) {
      const size = page.viewportSize();
      await page.setViewportSize({width: 1000, height: 900});
      await use(page.locator('#panel'));
      await page.setViewportSize(size);
    },
    setCloud: state =>
      dealer.atPanel(panel =>
        panel.getByLabel('iCloud state').selectOption(state),
      ),
    reinstall: () =>
      dealer.atPanel(panel =>
        Promise.all([
          page.waitForEvent('load'),
          panel.getByText('Reinstall').click(),
        ]),
      ),

    async sees(figures) {
      for (const [testID, value] of Object.entries(figures)) {
        await expect(dealer.id(testID)).toHaveText(value);
      }
    },
  };
  return dealer;
}

/** Every flow fails on a console error, and on a request to any host but the preview's. */
const test = base.extend({
  async dealer({page, baseURL}, use) {
    const trouble = [];
    page.on('pageerror', error => trouble.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && trouble.push(message.text()),
    );
    page.on('websocket', socket => trouble.push(`Socket to ${socket.url()}`));
    await page.route(
      url => url.origin !== baseURL,
      route => {
        trouble.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await use(createDealer(page));
    expect(trouble).toEqual([]);
  },
});

module.exports = {test, expect, createDealer};
