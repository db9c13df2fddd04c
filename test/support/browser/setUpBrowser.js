import { launchBrowser } from './launchBrowser.js';
import { openApp } from './openApp.js';

/** Registers a test file's browser hooks. A page error or console.error fails its test. */
export function setUpBrowser() {
  const openApps = [];
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterAll(() => browser?.close());

  afterEach(async () => {
    const apps = openApps.splice(0);
    const errors = apps.flatMap((app) => app.errors);
    await Promise.all(apps.map((app) => app.close()));
    if (errors.length > 0) throw new Error(errors.join('\n\n'));
  });

  return {
    async openApp(options) {
      const app = await openApp(browser, options);
      openApps.push(app);
      return app;
    },
  };
}
