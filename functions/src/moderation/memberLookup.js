import * as v from 'valibot';

import { emailSchema } from '../../domain/schemas/account.js';
import { normalizeSearchText } from '../../domain/text.js';
import { readMemberEmail } from '../members/authUsers.js';
import { readPage } from '../paging/readPage.js';
import { readRecentAuditItems } from './listAuditLog.js';
import {
  buildModeratedMember,
  readMemberRecord,
  readModeratedMember,
  readProfilePhoto,
} from './memberViews.js';
import { assertMemberPresent } from './targets.js';

const LAST_CODE_POINT = '\u{10ffff}';

async function findMemberByEmail(context, query) {
  const { success, output: email } = v.safeParse(emailSchema, query);
  if (!success) return null;
  const { users } = await context.auth.getUsers([{ email }]);
  return users.length > 0 ? readModeratedMember(context, users[0].uid) : null;
}

// Many members share a nickname, and the photo tells them apart.
function addProfilePhotos(context, members) {
  return Promise.all(
    members.map(async (member) => ({
      ...member,
      profilePhoto: await readProfilePhoto(context, member.id),
    })),
  );
}

/** Finds by whole e-mail address, or by the start of the nickname in any width, case or kana. */
export async function findMembers(context, { query, cursor }) {
  const member = await findMemberByEmail(context, query);
  if (member) return { items: await addProfilePhotos(context, [member]), nextCursor: null };

  const keyPrefix = normalizeSearchText(query);
  if (keyPrefix === '') return { items: [], nextCursor: null };
  return readPage(context, {
    listName: `members:${keyPrefix}`,
    query: context.firestore
      .collection('users')
      .where('nicknameKey', '>=', keyPrefix)
      .where('nicknameKey', '<=', keyPrefix + LAST_CODE_POINT),
    orderBy: [['nicknameKey', 'asc']],
    cursor,
    selectItems: (users) =>
      addProfilePhotos(
        context,
        users.map((user) => buildModeratedMember(user, context.now)).filter(Boolean),
      ),
  });
}

export async function getModeratedMember(context, { memberId }) {
  const [record, email, auditEntries] = await Promise.all([
    readMemberRecord(context, memberId),
    readMemberEmail(context, memberId),
    readRecentAuditItems(context.firestore, memberId),
  ]);
  assertMemberPresent(record.member);
  return { ...record, email, auditEntries };
}
