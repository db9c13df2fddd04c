const { callFixture } = globalThis.nodeBridge;

/** The functions of ../fixtures/index.js, which run outside the React Native sandbox. */
export const fixtures = new Proxy(
  {},
  {
    get:
      (target, name) =>
      async (...parameters) =>
        JSON.parse(await callFixture(name, parameters)),
  },
);
