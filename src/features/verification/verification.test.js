import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fixtures, renderApp } from '../../../test/support/app/index.js';
import {
  captureIdDocuments,
  pickBirthDate,
  submitIdDocuments,
} from '../../../test/support/signUpSteps.js';

const PENDING_TITLE = 'We’re checking your ID';

const listSubmissions = (member) => fixtures.listDocuments('idSubmissions', 'userId', member.uid);

async function openVerification(idStatus, fakeState) {
  const member = await fixtures.createMember({ onboardingStep: 'verification', idStatus });
  return { member, app: await renderApp({ member, fakeState }) };
}

async function decideSubmission(member, decision) {
  const [{ id }] = await listSubmissions(member);
  await fixtures.callAsModerator('decideIdSubmission', { submissionId: id, ...decision });
}

test('submits the chosen document with a selfie', async () => {
  const { app, member } = await openVerification('none');
  await app.pressControl('Passport');

  await submitIdDocuments(app);

  expect(await listSubmissions(member)).toMatchObject([{ documentType: 'passport' }]);
});

test('warns against photographing the back of a My Number card', async () => {
  const { app } = await openVerification('none');
  await app.pressControl('My Number card');

  await app.pressControl('Take the photos');

  await app.waitForText(/Never photograph the back/);
});

test('retakes the document and keeps the selfie', async () => {
  const { app } = await openVerification('none');
  await captureIdDocuments(app);

  await app.pressControl('Retake: Driving licence');
  await app.waitForText('Photograph your ID');
  await app.pressControl('Take photo');

  await app.waitForText('Are both clear?');
});

test('retries a failed upload without retaking', async () => {
  const { app, member } = await openVerification('none');
  await captureIdDocuments(app);
  const endFault = app.failOperation('submitIdDocuments');
  await app.pressControl('Submit for review');
  await screen.findByRole('button', { name: 'Retry' });
  endFault();

  await app.pressControl('Retry');

  await app.waitForText(PENDING_TITLE);
  expect(await listSubmissions(member)).toHaveLength(1);
});

test('shows the pending state when only the response was lost', async () => {
  const { app, member } = await openVerification('none');
  app.dropOperationResponse('submitIdDocuments');

  await submitIdDocuments(app);

  expect(await listSubmissions(member)).toHaveLength(1);
});

test('asks before discarding photos that were not submitted', async () => {
  const { app } = await openVerification('none');
  await captureIdDocuments(app);

  await app.pressControl('Back');
  await app.waitForText('Discard these photos?');
  await app.pressControl('Discard');

  await app.waitForText('Show that you’re you');
});

test('links to the settings when the camera is denied, and continues on return', async () => {
  const { app } = await openVerification('none', { isCameraDenied: true });
  await app.pressControl('Take the photos');

  await app.pressControl('Open settings');
  expect(app.getOpenSettingsCount()).toBe(1);
  app.setAppState('background');
  await app.setFakeState({ isCameraDenied: false });
  app.setAppState('active');

  expect(await screen.findByTestId('camera-view', { hidden: true })).toBeOnTheScreen();
});

test('says that the camera did not start, and starts it again on retry', async () => {
  const { app } = await openVerification('none');
  await app.pressControl('Take the photos');
  fireEvent(await screen.findByTestId('camera-view', { hidden: true }), 'mountError');
  await app.waitForText('The camera didn’t start');

  await app.pressControl('Retry');

  expect(await screen.findByTestId('camera-view', { hidden: true })).toBeOnTheScreen();
});

test('shows an approval as it happens', async () => {
  const { app, member } = await openVerification('pending');
  await app.waitForText(PENDING_TITLE);

  await decideSubmission(member, { decision: 'approved' });

  await app.waitForText('You’re verified');
});

test('shows the reason of a rejection, and accepts a corrected birth date and new photos', async () => {
  const { app, member } = await openVerification('pending');
  const reason = { code: 'birthDateMismatch', note: null };
  await decideSubmission(member, { decision: 'rejected', reason });
  await app.waitForText('The date of birth does not match the ID');

  await app.pressControl('Check or correct your details');
  await pickBirthDate(app, '1987-12-31', Platform.OS);
  await app.pressControl('Save');
  await submitIdDocuments(app);

  await waitFor(async () =>
    expect(await fixtures.readDocument(`users/${member.uid}`)).toMatchObject({
      birthDate: '1987-12-31',
      idStatus: 'pending',
    }),
  );
});
