const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/full');
const loadSqlJs = require('sql.js');

let webAssemblyModules;

/** Adds the globals `CanvasKit` and `SqlJs`, which each worker process compiles once. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    webAssemblyModules ??= Promise.all([loadCanvasKit(), loadSqlJs()]);
    [this.global.CanvasKit, this.global.SqlJs] = await webAssemblyModules;
  }
};
