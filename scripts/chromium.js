const {existsSync} = require('node:fs');
const path = require('node:path');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, or else the first one on PATH. */
function findChromium() {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : COMMANDS.flatMap(command =>
        PATH.split(path.delimiter).map(folder => path.join(folder, command)),
      );
  const found = candidates.find(candidate => existsSync(candidate));
  if (!found) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH names ${CHROMIUM_PATH}, which does not exist.`
        : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return found;
}

module.exports = {findChromium};
