import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { isEmailBanned } from '@hidamari/functions/src/security/bannedEmails.js';

import { setUpTestServer } from '../support/server/createTestServer.js';
import { findTraces } from '../support/server/findTraces.js';

const server = setUpTestServer();

function runCommand(scriptName, commandArguments, appSecret = server.appSecret) {
  return promisify(execFile)(
    process.execPath,
    [`functions/scripts/${scriptName}.js`, '--project', server.projectId, ...commandArguments],
    { env: { ...process.env, APP_SECRET: appSecret } },
  );
}

const createFailure = (text) => ({ code: 1, stderr: expect.stringContaining(text) });

describe('setModeratorRole', () => {
  test('makes a staff account the first moderator', async () => {
    const { uid, email } = await server.createAuthUser();
    await runCommand('setModeratorRole', ['--email', email.toUpperCase()]);

    expect((await server.auth.getUser(uid)).customClaims).toEqual({ role: 'moderator' });
    expect(await server.readDocument(`users/${uid}`)).toMatchObject({ role: 'moderator' });
  });

  test('revokes the role with --revoke', async () => {
    const { uid, email } = await server.createTestMember({ role: 'moderator' });
    await runCommand('setModeratorRole', ['--email', email, '--revoke']);

    expect(await server.readDocument(`users/${uid}`)).toMatchObject({ role: 'member' });
  });

  test('prints the usage when --email is missing', async () => {
    await expect(runCommand('setModeratorRole', [])).rejects.toMatchObject(
      createFailure('--email is required\nUsage: '),
    );
  });
});

describe('eraseRemovedMember', () => {
  test('erases a removed member and keeps the address banned', async () => {
    const { uid, email } = await server.createTestMember({ status: 'removed', photoReviews: [] });
    await runCommand('eraseRemovedMember', ['--email', email]);

    expect(await findTraces(server, [uid, email])).toEqual([]);
    expect(await isEmailBanned(server, email)).toBe(true);
  });

  test('refuses a member who is not removed', async () => {
    const { email } = await server.createTestMember();

    await expect(runCommand('eraseRemovedMember', ['--email', email])).rejects.toMatchObject(
      createFailure("status must be 'removed', got 'active'"),
    );
  });

  test('refuses to run without APP_SECRET', async () => {
    const { email } = await server.createTestMember({ status: 'removed' });

    await expect(runCommand('eraseRemovedMember', ['--email', email], '')).rejects.toMatchObject(
      createFailure('APP_SECRET is required'),
    );
  });
});
