import { writeUserChanges } from './memberSearchIndex.js';
import { runCallerTransaction } from './runCallerTransaction.js';

export async function updatePrivacySettings(context, { visibility, childDetailsAudience }) {
  await runCallerTransaction(context, (transaction, sources) =>
    writeUserChanges(context.firestore, transaction, sources, {
      visibility: visibility ?? sources.user.visibility,
      childDetailsAudience: childDetailsAudience ?? sources.user.childDetailsAudience,
    }),
  );
}
