const http = require('node:http');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const XMLHttpRequest = require('xhr2');

/**
 * React Native's Jest environment plus `globalThis.nodeBridge`, which holds what must be loaded
 * outside the sandbox: a real network stack, and the fixtures (firebase-admin and sharp).
 */
module.exports = class NativeTestEnvironment extends ReactNativeEnvironment {
  #timers = new Set();

  async setup() {
    await super.setup();
    this.global.nodeBridge = {
      http,
      networkGlobals: { fetch, Headers, Request, Response, AbortController, AbortSignal },
      XMLHttpRequest,
      // structuredClone moves Dates and arrays into this realm, where firebase-admin recognizes them.
      async callFixture(name, parameters) {
        const fixtures = await import('../fixtures/index.js');
        return JSON.stringify((await fixtures[name](...structuredClone(parameters))) ?? null);
      },
    };
    this.global.setTimeout = this.#trackTimers(setTimeout);
    this.global.setInterval = this.#trackTimers(setInterval);
  }

  // Firestore and the query cache leave long timers behind, which would keep Jest from exiting.
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }

  #trackTimers(startTimer) {
    return (...parameters) => {
      const timer = startTimer(...parameters);
      this.#timers.add(timer);
      return timer;
    };
  }
};
