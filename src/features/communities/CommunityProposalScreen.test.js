import { screen } from '@testing-library/react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';

async function openProposalForm(app) {
  await app.pressControl('Communities');
  await app.pressControl('Propose a community');
}

async function renderProposalForm(memberOptions) {
  const member = await fixtures.createMember(memberOptions);
  const app = await renderApp({ member });
  await openProposalForm(app);
  return { app, member };
}

async function fillProposal(app, name) {
  await app.fillField('Name', name);
  await app.pressControl('Hobbies');
  await app.fillField('Description', 'Clear nights and a flask of tea.');
}

test('asks an unverified member to verify first', async () => {
  await renderProposalForm({ idStatus: 'none' });

  expect(await screen.findByRole('button', { name: 'Verify your ID' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('shows similar communities and names each missing field', async () => {
  const { app } = await renderProposalForm();

  await app.fillField('Name', 'ソロキャンプ');
  await app.pressControl('Send for review');

  expect(await screen.findByRole('button', { name: 'Family camping' })).toBeOnTheScreen();
  await app.waitForText('Choose a category.');
  await app.waitForText('Say what the community is about.');
});

test('keeps the draft after a lost response and a restart, and stores one proposal', async () => {
  const { app, member } = await renderProposalForm();
  await fillProposal(app, 'Stargazing');
  const endFault = app.dropOperationResponse('createCommunityProposal');
  await app.pressControl('Send for review');
  await screen.findByRole('button', { name: 'Retry' });
  endFault();

  await app.restart();
  await openProposalForm(app);
  expect(await screen.findByDisplayValue('Stargazing')).toBeOnTheScreen();
  await app.pressControl('Send for review');

  await app.waitForText('In review');
  expect(await fixtures.listDocuments('communityProposals', 'proposerId', member.uid)).toHaveLength(
    1,
  );
});

test('shows the approval and opens the new community', async () => {
  const { app, member } = await renderProposalForm();
  await fillProposal(app, '{{name}} <b>Origami</b>');
  await app.pressControl('Send for review');
  await app.waitForText('In review');
  const [{ id }] = await fixtures.listDocuments('communityProposals', 'proposerId', member.uid);

  await fixtures.callAsModerator('decideCommunityProposal', {
    proposalId: id,
    decision: 'approved',
  });
  await app.pressControl('Open the community');

  await app.waitForText('Hobbies · Be the first');
  expect(screen.getByRole('heading', { name: '{{name}} <b>Origami</b>' })).toBeOnTheScreen();
});
