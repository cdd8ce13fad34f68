/** The preview hides its control panel below a width of 800 px. */
const DESKTOP_VIEWPORT = {width: 1000, height: 900};

async function runPanelAction(page, action) {
  const viewport = page.viewportSize();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await action(page.locator('#panel'));
  await page.setViewportSize(viewport);
}

/** `state` is one of `CLOUD_STATES`. */
export const setCloudState = (page, state) =>
  runPanelAction(page, panel =>
    panel.getByLabel('iCloud state').selectOption(state),
  );

/** Clears the app's storage and keeps the iCloud stand-in's files. */
export const reinstallApp = page =>
  runPanelAction(page, panel =>
    Promise.all([
      page.waitForEvent('load'),
      panel.getByText('Reinstall').click(),
    ]),
  );
