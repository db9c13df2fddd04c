import { maskContactDetails } from '../../domain/contactMasking.js';
import { OperationError } from '../../domain/errors.js';
import { createBlankChildFields, isIdentityLocked } from '../../domain/profile.js';
import { normalizeSearchText } from '../../domain/text.js';
import { ignoreNotFound } from '../database/ignoreNotFound.js';
import { writeUserChanges } from './memberSearchIndex.js';
import { runCallerTransaction } from './runCallerTransaction.js';

// Closed chats keep the old nickname: a blocked ex-partner must not learn the new one.
async function updatePartnerNicknames({ firestore, caller }, nickname) {
  const partnerNickname = maskContactDetails(nickname);
  const summaries = await firestore
    .collection('chatSummaries')
    .where('partnerId', '==', caller.uid)
    .where('state', '==', 'active')
    .get();
  const outdatedSummaries = summaries.docs.filter(
    (summary) => summary.get('partnerNickname') !== partnerNickname,
  );
  await Promise.all(
    outdatedSummaries.map(({ ref }) => ignoreNotFound(ref.update({ partnerNickname }))),
  );
}

export async function updateBasicInfo(context, basicInfo) {
  const { firestore, caller } = context;
  const { gender, birthDate, nickname, eligibility } = basicInfo;

  await runCallerTransaction(context, (transaction, sources) => {
    const { user } = sources;
    if (isIdentityLocked(user) && (gender !== user.gender || birthDate !== user.birthDate)) {
      throw new OperationError(
        'basicInfoLocked',
        `gender and birthDate cannot change while idStatus is '${user.idStatus}'`,
      );
    }

    const profile = { ...sources.profile };
    if (eligibility !== user.eligibility) {
      const childFields = createBlankChildFields(eligibility);
      transaction.update(firestore.doc(`profiles/${caller.uid}`), childFields);
      Object.assign(profile, childFields);
    }
    const changes = { ...basicInfo, nicknameKey: normalizeSearchText(nickname) };
    writeUserChanges(firestore, transaction, { ...sources, profile }, changes);
  });

  await updatePartnerNicknames(context, nickname);
}
