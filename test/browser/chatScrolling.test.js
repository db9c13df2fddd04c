import { setUpBrowser } from '../support/browser/setUpBrowser.js';
import { waitUntilSettled } from '../support/browser/waitUntilSettled.js';
import * as fixtures from '../support/fixtures/index.js';
import { writeMessageHistory } from '../support/writeMessageHistory.js';

const { openApp } = setUpBrowser();

async function openLongChat() {
  const [woman, man] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male', nickname: 'Kenji', plan: 'm1' }),
  ]);
  const matchId = await fixtures.createMatch(woman, man);
  await writeMessageHistory(fixtures, { woman, man, matchId }, 70);
  const app = await openApp({ member: woman });
  await app.pressControl('Chats');
  await app.pressControl('Kenji, new match');
  await expectVisibleMessage(app, 'Message 70');
  // FlashList undoes a scroll that comes while it is still positioning itself at the end.
  await waitUntilSettled(app.page);
  return { app, receiveMessage: (body) => fixtures.sendMessage(man, woman, body) };
}

// The list also renders rows outside its viewport, so the test asks what is at the row's position.
function expectVisibleMessage({ page }, body) {
  return page.waitForFunction((label) => {
    const bubble = document.querySelector(`[aria-label="${label}"]`);
    if (!bubble) return false;
    const { x, y, width, height } = bubble.getBoundingClientRect();
    return bubble.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  }, body);
}

function scrollToTop({ page }) {
  return page
    .getByLabel(/^Message \d+$/)
    .first()
    .evaluate((bubble) => {
      let scroller = bubble;
      while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
      scroller.scrollTop = 0;
    });
}

test('a long chat opens at its newest message and follows incoming and sent ones', async () => {
  const { app, receiveMessage } = await openLongChat();

  await receiveMessage('Incoming');
  await expectVisibleMessage(app, 'Incoming');
  await app.fillField('Message', 'Outgoing');
  await app.pressControl('Send');

  await expectVisibleMessage(app, 'You: Outgoing');
});

test('an older page loads above the message in view, which keeps its position', async () => {
  const { app } = await openLongChat();

  await scrollToTop(app);

  await app.page.getByLabel('Message 40', { exact: true }).waitFor();
  await expectVisibleMessage(app, 'Message 42');
});

test('a message that arrives while scrolled up is counted, and the button jumps to it', async () => {
  const { app, receiveMessage } = await openLongChat();
  await scrollToTop(app);
  const jumpButton = app.page.getByLabel('Jump to latest');
  await jumpButton.waitFor();

  await receiveMessage('Incoming');
  await jumpButton.getByText('1').waitFor();
  await expectVisibleMessage(app, 'Message 42');
  await jumpButton.click();

  await expectVisibleMessage(app, 'Incoming');
});
