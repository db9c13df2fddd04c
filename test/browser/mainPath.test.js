import { renderPortrait } from '../../dev/art/portraits.js';
import { setUpBrowser } from '../support/browser/setUpBrowser.js';
import * as fixtures from '../support/fixtures/index.js';
import {
  expectMainPathOutcome,
  MAIN_PATH_TIMEOUT_MS,
  runMainPath,
} from '../support/mainPathSteps.js';

const { openApp } = setUpBrowser();

async function createPhoto(gender) {
  const image = await renderPortrait({ gender, variantIndex: 3, photoIndex: 0 });
  return { uri: `data:image/jpeg;base64,${image.toString('base64')}`, width: 960, height: 1080 };
}

test(
  'two new members sign up, are approved, match, and chat after the man buys a plan',
  async () => {
    const members = await runMainPath(await openApp(), fixtures, { createPhoto });

    await expectMainPathOutcome(fixtures, members);
  },
  MAIN_PATH_TIMEOUT_MS,
);
