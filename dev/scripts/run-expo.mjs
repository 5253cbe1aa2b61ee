// Runs the Expo CLI offline with dev/ as its project root, and forwards this script's arguments.
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import process from 'node:process';

const WASM_MODULES = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'sql.js/dist/sql-wasm-browser.wasm'
];

const require = createRequire(import.meta.url);

// NativeWind resolves stylesheets against the working directory, not the project root.
process.chdir(path.dirname(require.resolve('../package.json')));

for (const wasmModule of WASM_MODULES) {
  copyFileSync(require.resolve(wasmModule), path.join('public', path.basename(wasmModule)));
}

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
// Headless mode installs no desktop debugger. It would also skip the web dependency check.
process.env.EXPO_UNSTABLE_HEADLESS = '1';
process.env.EXPO_NO_WEB_SETUP = '0';
// The entry point uses dynamic imports to order module evaluation, not to split the bundle.
process.env.EXPO_NO_METRO_LAZY = '1';

require('expo/bin/cli');
