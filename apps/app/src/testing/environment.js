const { readFile } = require('node:fs/promises');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

/** Loads SQLite outside Jest's sandbox, which cannot import its ES modules. */
async function loadSqlite() {
  const { Factory } = await import('@journeyapps/wa-sqlite');
  const { default: instantiate } = await import('@journeyapps/wa-sqlite/dist/wa-sqlite.mjs');
  const wasmBinary = await readFile(require.resolve('@journeyapps/wa-sqlite/dist/wa-sqlite.wasm'));
  return Factory(await instantiate({ wasmBinary }));
}

module.exports = class extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.sqlite = await loadSqlite();
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        const timer = globalThis[name](...args);
        this.#timers.push(timer);
        return timer;
      };
    }
  }

  /** An app never exits by itself: its caches, retries and animations leave timers that would outlive the tests. */
  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer);
    await super.teardown();
  }
};
