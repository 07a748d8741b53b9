const which = require('which');

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the first Chromium on PATH. */
function findChromium() {
  const executablePath = BROWSER_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (executablePath) return executablePath;
  throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH.`);
}

module.exports = { findChromium };
