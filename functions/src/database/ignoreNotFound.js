import { GrpcStatus } from 'firebase-admin/firestore';

/** Awaits an update whose document may have been deleted meanwhile and must not be recreated. */
export async function ignoreNotFound(writePromise) {
  try {
    await writePromise;
  } catch (error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}
