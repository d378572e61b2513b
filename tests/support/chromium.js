const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

function getChromiumLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

module.exports = { getChromiumLaunchOptions };
