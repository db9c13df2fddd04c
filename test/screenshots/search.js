import { TEST_LOGINS } from '../../dev/seed/logins.js';
import * as fixtures from '../support/fixtures/index.js';

async function waitForCards(app) {
  await app.page
    .getByRole('button', { name: /^Like |さんにいいね$/ })
    .first()
    .waitFor();
}

// FlashList mounts the ad only once the list has scrolled near it.
async function scrollToAd({ page }) {
  const ad = page.getByRole('link').first();
  await page.mouse.move(195, 400);
  while (!(await ad.isVisible())) await page.mouse.wheel(0, 300);
  await ad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export default [
  {
    name: 'results',
    async run({ openApp, t }) {
      const app = await openApp({ member: TEST_LOGINS.manWithPlan });
      await waitForCards(app);
      await app.capture('results');
      await scrollToAd(app);
      await app.capture('ad');
      await app.pressControl(t('search.filters'));
      await app.pressControl(t('search.childrenCounts.2'));
      await app.capture('filters');
      await app.pressControl(t('search.filterGroups.prefectures'));
      await app.pressControl(/^(Kanagawa|神奈川県)$/);
      await app.pressControl(/^(Tokyo|東京都)$/);
      await app.capture('filters-prefectures');
      await app.pressControl(t('common.done'));
      await app.pressControl(t('search.apply'));
      await waitForCards(app);
      await app.capture('results-filtered');
      await app.goOffline();
      await app.capture('offline');
    },
  },
  {
    name: 'states',
    async run({ openApp, t }) {
      const app = await openApp({ member: await fixtures.createMember() });
      await waitForCards(app);
      const releaseRequests = app.holdOperation('searchMembers');
      await app.pressControl(t('search.filters'));
      await app.pressControl(t('search.childrenCounts.3'));
      await app.pressControl(t('search.filterGroups.prefectures'));
      await app.pressControl(/^(Kochi|高知県)$/);
      await app.pressControl(t('common.done'));
      await app.pressControl(t('search.apply'));
      await app.capture('loading');
      releaseRequests();
      await app.waitForText(t('search.empty.title'));
      await app.capture('empty');
      app.failOperation('searchMembers');
      await app.pressControl(t('search.filters'));
      await app.pressControl(t('search.childrenCounts.1'));
      await app.pressControl(t('search.apply'));
      await app.waitForText(t('common.loadFailedTitle'));
      await app.capture('error');
    },
  },
];
