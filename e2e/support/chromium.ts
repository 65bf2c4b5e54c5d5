import {execSync} from 'node:child_process';

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome || true',
      {encoding: 'utf8'},
    ).trim();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
