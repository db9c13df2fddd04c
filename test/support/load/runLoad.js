import { OperationError } from '@hidamari/functions/domain/errors.js';
import { GrpcStatus } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { purchasePlan } from '../server/chatFixtures.js';
import { createJpegBase64 } from '../server/testImages.js';
import { createLoadActions } from './createLoadActions.js';
import { COMMUNITY_IDS, createLoadPlan } from './createLoadPlan.js';

const MAX_ATTEMPT_COUNT = 5;

async function createPlannedMember(server, plannedMember) {
  const member = await server.createTestMember({ gender: plannedMember.gender });
  if (plannedMember.gender === 'male') await purchasePlan(server, member);
  return { ...plannedMember, ...member };
}

// The emulator reports a read in a transaction that lost a lock as an invalid argument.
function isLockContention({ code, details }) {
  return code === GrpcStatus.ABORTED || details === 'Transaction is invalid or closed.';
}

/** Retries after lock contention, as the app and the triggers do. Resolves to a refusal's code. */
async function runWithRetry(request, attemptCount = 1) {
  try {
    await request();
    return null;
  } catch (error) {
    if (error instanceof OperationError) return error.errorCode;
    if (!isLockContention(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    return runWithRetry(request, attemptCount + 1);
  }
}

/**
 * Runs every member's steps at once, with repeated requests and with duplicated and late triggers.
 * Resolves to `{ members, acceptedMessages, errorCodes }`; an unexpected error rejects.
 */
export async function runLoad(server) {
  for (const communityId of COMMUNITY_IDS) {
    await server.firestore.doc(`communities/${communityId}`).set({ memberCount: 0 });
  }
  const members = await pMap(createLoadPlan(), (plan) => createPlannedMember(server, plan), {
    concurrency: 5,
  });
  const acceptedMessages = new Map();
  const errorCodes = new Set();
  const lateTriggers = [];
  const imageBase64 = await createJpegBase64();
  const actions = createLoadActions(server, { members, imageBase64, acceptedMessages });

  async function runAll(requests) {
    const results = await Promise.all(requests.map((request) => runWithRetry(request)));
    results.filter(Boolean).forEach((errorCode) => errorCodes.add(errorCode));
  }

  async function runStep(member, { action, partnerChoice, repetition, triggerTiming, ...step }) {
    const partner = members[member.partnerIndexes[partnerChoice % member.partnerIndexes.length]];
    const { requests, runTrigger } = actions[action]({ ...step, member, partner });
    await runAll(repetition === 'simultaneous' ? [...requests, ...requests] : requests);
    if (repetition === 'afterResponse') await runAll(requests);

    if (!runTrigger) return;
    if (triggerTiming !== 'prompt') lateTriggers.unshift(runTrigger);
    if (triggerTiming === 'prompt') await runAll([runTrigger]);
    if (triggerTiming === 'duplicated') await runAll([runTrigger, runTrigger]);
  }

  await pMap(members, (member) => pMap(member.likeSteps, (step) => runStep(member, step)));
  await pMap(members, async (member) => {
    for (const step of member.steps) await runStep(member, step);
  });
  await pMap(lateTriggers, (runTrigger) => runAll([runTrigger]), { concurrency: 10 });
  return { members, acceptedMessages, errorCodes };
}
