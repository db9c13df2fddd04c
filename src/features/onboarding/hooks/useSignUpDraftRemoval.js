import { useEffect } from 'react';
import { useSession } from '../../../context/SessionContext.js';
import { removeDraft } from '../signUpDraft.js';

/** Removes the sign-up draft as soon as a member exists, whether they signed up or signed in. */
export function useSignUpDraftRemoval() {
  const { member, signUpStorage } = useSession();
  const hasMember = Boolean(member);
  useEffect(() => {
    if (hasMember && signUpStorage) removeDraft(signUpStorage);
  }, [hasMember, signUpStorage]);
}
