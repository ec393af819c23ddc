import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the executable in `CHROMIUM_PATH`, or else of the first Chromium on `PATH`. */
export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(`Chromium was not found as ${candidates.join(', ')}. Put it on PATH or set CHROMIUM_PATH.`);
}
