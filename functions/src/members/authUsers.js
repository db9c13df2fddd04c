/** Resolves to null if the Auth record is gone. */
export async function readAuthUser({ auth }, memberId) {
  const { users } = await auth.getUsers([{ uid: memberId }]);
  return users[0] ?? null;
}

export async function readMemberEmail(context, memberId) {
  return (await readAuthUser(context, memberId))?.email ?? null;
}
