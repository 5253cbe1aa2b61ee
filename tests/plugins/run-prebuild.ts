import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Generates android/ and ios/ from a copy of the app config in the empty `outputDirectory`. */
export function runPrebuild(outputDirectory: string) {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction'
  );

  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe'
  });
}
