import { TZDateMini } from '@date-fns/tz/date/mini';
import { addMonths } from 'date-fns/addMonths';
import {
  createMatchedMembers,
  expectDeliveredMessages,
  renderChat,
  sendMessage,
} from '../support/app/chatSteps.js';
import { fixtures } from '../support/app/index.js';

const addMonthInJst = (instant) => addMonths(new TZDateMini(instant, '+09:00'), 1).getTime();

test('acceptance 6: buying the 1-month plan returns to the chat, where sending works, and ends in one month', async () => {
  const { woman, man, matchId } = await createMatchedMembers();
  const app = await renderChat(man, woman);
  await app.pressControl('Upgrade to message');
  await app.pressControl(/^1 month · /);

  const purchaseStartedAt = Date.now();
  await app.pressControl('Buy 1 month for ¥3,400');
  await sendMessage(app, 'Hello Aoi');

  await expectDeliveredMessages(matchId, ['Hello Aoi']);
  const { plan, startsAt, endsAt } = await fixtures.readDocument(`subscriptions/${man.uid}`);
  expect(startsAt).toBeGreaterThanOrEqual(purchaseStartedAt);
  expect({ plan, endsAt }).toEqual({ plan: 'm1', endsAt: addMonthInJst(startsAt) });
});
