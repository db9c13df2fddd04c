import { Platform } from 'react-native';
import { fixtures, renderApp } from '../support/app/index.js';
import {
  expectMainPathOutcome,
  MAIN_PATH_TIMEOUT_MS,
  runMainPath,
} from '../support/mainPathSteps.js';

test(
  'two new members sign up, are approved, match, and chat after the man buys a plan',
  async () => {
    const members = await runMainPath(await renderApp(), fixtures, { platform: Platform.OS });

    await expectMainPathOutcome(fixtures, members);
  },
  MAIN_PATH_TIMEOUT_MS,
);
