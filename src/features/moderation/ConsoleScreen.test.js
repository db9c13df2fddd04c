import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fixtures, renderApp } from '../../../test/support/app/index.js';
import {
  backdateIdSubmission,
  backdatePhotos,
  createEarliestTimestamp,
  openQueueItem,
} from '../../../test/support/moderationSteps.js';

let moderator;

beforeAll(async () => {
  moderator = await fixtures.createModerator();
});

const readUser = ({ uid }) => fixtures.readDocument(`users/${uid}`);

async function openConsoleAt(queueName, title) {
  const app = await renderApp({ member: moderator });
  await openQueueItem(app, queueName, title);
  return app;
}

async function createApplicant() {
  const applicant = await fixtures.createMember({ idStatus: 'pending', birthDate: '1988-06-02' });
  return { ...applicant, submissionId: await backdateIdSubmission(fixtures, applicant) };
}

function findIdImages({ submissionId }) {
  return screen.UNSAFE_root.findAll(({ props }) => props.source?.uri?.includes(submissionId));
}

function approveAsOtherModerator({ submissionId }) {
  return fixtures.callAsModerator('decideIdSubmission', { submissionId, decision: 'approved' });
}

async function createReport(target, reason, note) {
  const reporter = await fixtures.createMember();
  const reportId = randomUUID();
  const input = { reportId, memberId: target.uid, reason, note, shouldBlock: false };
  await fixtures.callOperation(reporter, 'createReport', input);
  await fixtures.writeDocument(`reportCases/${target.uid}`, {
    priority: 0,
    openedAt: createEarliestTimestamp(),
  });
  return reportId;
}

async function createProposal(proposer, name, createdAt) {
  const proposalId = randomUUID();
  await fixtures.callOperation(proposer, 'createCommunityProposal', {
    proposalId,
    name,
    category: 'hobby',
    description: 'For people who look up at night.',
    cover: { art: 'open-book', gradientIndex: 1 },
  });
  await fixtures.writeDocument(`communityProposals/${proposalId}`, { createdAt });
  return proposalId;
}

function buildPendingPhotoGroup(nickname) {
  return {
    member: { id: nickname, nickname },
    photos: [{ id: nickname, image: { key: nickname, url: nickname }, createdAt: Date.now() }],
  };
}

describe('ID checks', () => {
  test('keeps ID images out of the image cache and the stored query cache', async () => {
    const applicant = await createApplicant();
    const app = await openConsoleAt('idSubmissions', applicant.nickname);
    await app.pressControl('Selfie');
    await app.waitForStoredText(moderator.nickname);

    const idImages = findIdImages(applicant);
    expect(new Set(idImages.map(({ props }) => props.cachePolicy))).toEqual(new Set(['none']));
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain(applicant.submissionId);
    await approveAsOtherModerator(applicant);
  });

  test('offers to reload an ID image that failed to load', async () => {
    const applicant = await createApplicant();
    const app = await openConsoleAt('idSubmissions', applicant.nickname);
    fireEvent(findIdImages(applicant)[0], 'error');

    await app.pressControl('Reload image');

    expect(screen.queryByText('Reload image')).toBeNull();
    await approveAsOtherModerator(applicant);
  });

  test('shows the declared birth date, and approves only after confirmation', async () => {
    const applicant = await createApplicant();
    const app = await openConsoleAt('idSubmissions', applicant.nickname);
    await app.waitForText('2 June 1988');

    await app.pressControl('Approve');
    await app.waitForText(`Approve ${applicant.nickname}’s ID?`);
    expect(await readUser(applicant)).toMatchObject({ idStatus: 'pending' });
    await app.pressControl('Approve ID');

    await app.waitForText(`${applicant.nickname} is verified`);
    expect(screen.queryByText(applicant.nickname)).toBeNull();
    expect(await readUser(applicant)).toMatchObject({ idStatus: 'approved' });
  });

  test('requires a written reason to have text, and keeps it after a failure', async () => {
    const applicant = await createApplicant();
    const app = await openConsoleAt('idSubmissions', applicant.nickname);
    await app.pressControl('Reject…');
    await app.pressControl('Confirm with this reason');
    await app.waitForText(app.t('validation.reasonNoteRequired'));

    const endFailure = app.failOperation('decideIdSubmission');
    await app.fillField('Or write your own', 'The licence has expired.');
    await app.pressControl('Confirm with this reason');
    await app.waitForText(/^That didn’t go through/);
    endFailure();
    await app.pressControl('Confirm with this reason');

    await app.waitForText(`${applicant.nickname}’s ID was rejected`);
    expect(await readUser(applicant)).toMatchObject({
      idStatus: 'rejected',
      idRejectReason: { code: 'other', note: 'The licence has expired.' },
    });
  });

  test('does not name another moderator on a retry after a lost response', async () => {
    const applicant = await createApplicant();
    const app = await openConsoleAt('idSubmissions', applicant.nickname);
    const endFault = app.dropOperationResponse('decideIdSubmission');
    await app.pressControl('Reject…');
    await app.pressControl('The ID is blurred or cut off');
    await app.waitForText(app.t('errors.unknown'));
    endFault();

    await app.pressControl('The ID is blurred or cut off');

    expect(await screen.findByText(app.t('moderation.alreadyRecorded'))).toBeOnTheScreen();
  });

  test('says that another moderator decided the item, and drops it', async () => {
    const applicant = await createApplicant();
    const app = await openConsoleAt('idSubmissions', applicant.nickname);
    await approveAsOtherModerator(applicant);

    await app.pressControl('Reject…');
    await app.pressControl('The ID is blurred or cut off');

    await app.waitForText('Another moderator has already decided this.');
    expect(screen.queryByText(applicant.nickname)).toBeNull();
    expect(await readUser(applicant)).toMatchObject({ idStatus: 'approved' });
  });
});

test('lists the next page of a queue on Show more', async () => {
  const createPage = (nicknames, nextCursor) => ({
    items: nicknames.map(buildPendingPhotoGroup),
    nextCursor,
  });
  const app = await renderApp({ member: moderator });
  app.answerOperation('listPendingPhotos', createPage(['Aki', 'Eri', 'Mai', 'Rei', 'Yui'], 'next'));
  await app.pressControl(app.t('moderation.queues.photos.tab'));
  await app.pressControl(/^Show the queue/);
  app.answerOperation('listPendingPhotos', createPage(['Sayuri'], null));

  await app.pressControl('Show more');

  await app.waitForText('Sayuri');
  expect(screen.queryByText('Show more')).toBeNull();
});

test('decides the photos of one member in turn', async () => {
  const member = await fixtures.createMember({ photoCount: 2, photoReview: 'pending' });
  await backdatePhotos(fixtures, member);
  const app = await openConsoleAt('photos', member.nickname);
  await app.waitForText('1 more from this member');

  await app.pressControl('Approve');
  await app.waitForTextToDisappear('1 more from this member');
  await app.pressControl('Reject…');
  await app.waitForText(`Reject ${member.nickname}’s photo?`);
  await app.pressControl('The photo shows a child');
  await app.waitForText(`${member.nickname}’s photo was rejected`);

  const photos = member.photoIds.map((photoId) => fixtures.readDocument(`photos/${photoId}`));
  expect(await Promise.all(photos)).toMatchObject([
    { review: 'approved' },
    { review: 'rejected', rejectReason: { code: 'showsChild', note: null } },
  ]);
});

describe('reports', () => {
  test('shows the report and suspends its target in two taps', async () => {
    const target = await fixtures.createMember({ gender: 'male' });
    const reportId = await createReport(target, 'minor', 'He asked about the school.');
    const app = await openConsoleAt('reports', target.nickname);
    for (const text of ['Child safety', 'He asked about the school.', 'Verified reporter']) {
      await app.waitForText(text);
    }

    await app.pressControl('Suspend');
    await app.pressControl('A risk to children’s safety');

    await app.waitForText(`${target.nickname} is suspended`);
    expect(await readUser(target)).toMatchObject({ statusReason: { code: 'childSafety' } });
    expect(await fixtures.readDocument(`reports/${reportId}`)).toMatchObject({ state: 'actioned' });
  });

  test('leaves open a report that arrived after the case was shown', async () => {
    const target = await fixtures.createMember({ gender: 'male' });
    const shownId = await createReport(target, 'spam', '');
    const app = await openConsoleAt('reports', target.nickname);
    const laterId = await createReport(target, 'fake', '');

    await app.pressControl('Dismiss');
    await app.pressControl('Dismiss reports');

    await app.waitForText('Reports dismissed');
    const reports = [shownId, laterId].map((id) => fixtures.readDocument(`reports/${id}`));
    expect(await Promise.all(reports)).toMatchObject([{ state: 'dismissed' }, { state: 'open' }]);
    await fixtures.callAsModerator('decideReportCase', {
      memberId: target.uid,
      decision: 'dismissed',
    });
  });
});

test('moves to the next proposal after a rejection, and approves it with an edit', async () => {
  const proposer = await fixtures.createMember();
  const [firstName, secondName] = ['Stars', 'Moon'].map((name) => `${name} ${proposer.nickname}`);
  const createdAt = createEarliestTimestamp();
  await createProposal(proposer, firstName, createdAt);
  const secondId = await createProposal(proposer, secondName, new Date(+createdAt + 1));
  const app = await openConsoleAt('proposals', firstName);

  await app.pressControl('Reject…');
  await app.pressControl('A similar community already exists');
  await app.waitForText(secondName);
  await app.pressControl('Edit or translate');
  await app.fillField('Name in Japanese', '月を眺めるのが好き');
  await app.pressControl('Approve with these edits');

  await app.waitForTextToDisappear('Edit proposal');
  const { communityId } = await fixtures.readDocument(`communityProposals/${secondId}`);
  expect(await fixtures.readDocument(`communities/${communityId}`)).toMatchObject({
    name: { ja: '月を眺めるのが好き', en: secondName },
  });
  expect(screen.queryByText(secondName)).toBeNull();
});
