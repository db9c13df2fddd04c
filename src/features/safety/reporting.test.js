import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

async function openReportSheet() {
  const [target, reporter] = await Promise.all([
    fixtures.createMember(),
    fixtures.createMember({ gender: 'male' }),
  ]);
  await fixtures.createMatch(reporter, target);
  await fixtures.sendMessage(target, reporter, 'Send me money');
  const app = await renderApp({ member: reporter });
  await app.pressControl('Chats');
  await app.pressControl(new RegExp(target.nickname));
  await app.pressControl('More options');
  await app.pressControl('Report');
  const listReports = () => fixtures.listDocuments('reports', 'targetId', target.uid);
  return { app, target, listReports };
}

test('sends a report with the note and the chat’s messages, and says what happens next', async () => {
  const { app, listReports } = await openReportSheet();
  await app.waitForText('The last 20 messages of this chat are sent with your report.');
  await app.pressControl('Send report');
  await app.waitForText('Choose a reason.');

  await app.pressControl('Spam or scam');
  await app.fillField('Details (optional)', 'Asked for money');
  await app.pressControl('Send report');

  await app.waitForText(/^A moderator will review your report/);
  expect(await listReports()).toMatchObject([
    { reason: 'spam', note: 'Asked for money', messages: [{ body: 'Send me money' }] },
  ]);
});

test('also blocks the member, whose chat moves to Closed chats', async () => {
  const { app, target } = await openReportSheet();
  await app.pressControl('Harassment or threats');
  await app.pressControl(`Also block ${target.nickname}`);

  await app.pressControl('Send report');
  await app.waitForText(`${target.nickname} is also blocked.`);
  await app.pressControl('Done');

  await app.waitForText(app.t('chat.emptyTitle'));
  await app.pressControl('Closed chats');
  await app.waitForText(target.nickname);
});

test('keeps the note when the response is lost, and files one report on retry', async () => {
  const { app, listReports } = await openReportSheet();
  await app.pressControl('Fake profile');
  await app.fillField('Details (optional)', 'Not her photo');
  const endFault = app.dropOperationResponse('createReport');
  await app.pressControl('Send report');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByDisplayValue('Not her photo')).toBeOnTheScreen();

  endFault();
  await app.pressControl('Retry');

  await app.waitForText('Thank you for telling us');
  expect(await listReports()).toMatchObject([{ note: 'Not her photo' }]);
});

test('announces the outcome of a report whose sheet was closed while sending', async () => {
  const { app } = await openReportSheet();
  await app.pressControl('Something else');
  const releaseRequests = app.holdOperation('createReport');
  await app.pressControl('Send report');
  await screen.findByRole('button', { name: 'Send report', busy: true });

  await app.pressControl('Close');
  await app.waitForTextToDisappear('Details (optional)');
  releaseRequests();

  await app.waitForText('Thank you for telling us');
});

test('links to the safety guide, which dials a helpline', async () => {
  const { app } = await openReportSheet();
  Linking.openURL.mockResolvedValueOnce(true);

  await app.pressControl(/call the police on 110/);
  await app.pressControl('Call Police advice line on #9110');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:%239110');
});
