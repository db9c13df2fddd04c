import { createContext, useContext, useMemo, useRef } from 'react';
import { useSession } from '../../context/SessionContext.js';
import { saveDraft } from './signUpDraft.js';

const SignUpDraftContext = createContext(null);

/** Holds the answers of the registration screens outside React state, so typing renders nothing. */
export function SignUpDraftProvider({ initialDraft, children }) {
  const { signUpStorage } = useSession();
  const draftRef = useRef(initialDraft);
  const value = useMemo(
    () => ({
      getDraft: () => draftRef.current,
      updateDraft: (changes) => {
        draftRef.current = { ...draftRef.current, ...changes };
        saveDraft(signUpStorage, draftRef.current, new Date());
      },
    }),
    [signUpStorage],
  );
  return <SignUpDraftContext value={value}>{children}</SignUpDraftContext>;
}

export function useSignUpDraft() {
  return useContext(SignUpDraftContext);
}
