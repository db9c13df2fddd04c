import { setUpBrowser } from '../support/browser/setUpBrowser.js';

const { openApp } = setUpBrowser();

test('scrolls the explanation of a refusal into view on a small phone', async () => {
  const app = await openApp();
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.pressControl('Sign up');
  await app.pressControl('I have children');

  await app.pressControl('Continue');

  const explanation = await app.page.getByText(/we can’t sign you up/).elementHandle();
  const isUncovered = await app.page.waitForFunction((element) => {
    const { left, bottom } = element.getBoundingClientRect();
    return element.ownerDocument.elementFromPoint(left + 4, bottom - 4) === element;
  }, explanation);
  expect(await isUncovered.jsonValue()).toBe(true);
});
