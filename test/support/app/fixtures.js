import { flushListenStream } from './flushListenStream.js';

const { callFixture } = globalThis.nodeBridge;
const READ_ONLY_NAME_PATTERN = /^(find|list|read)/;

async function runFixture(name, parameters) {
  // The emulator can drop a write that commits while a listener is being added.
  if (!READ_ONLY_NAME_PATTERN.test(name)) await flushListenStream();
  return JSON.parse(await callFixture(name, parameters));
}

/** The functions of ../fixtures/index.js, which run outside the React Native sandbox. */
export const fixtures = new Proxy(
  {},
  {
    get:
      (target, name) =>
      (...parameters) =>
        runFixture(name, parameters),
  },
);
