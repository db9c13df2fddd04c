import { createContext, useContext, useState } from 'react';
import { MatchDialog } from './components/MatchDialog.js';
import { useLikeAction } from './hooks/useLikeAction.js';

const LikeContext = createContext(null);
const DialogMatchIdContext = createContext(null);

/** Owns the like request and the match dialog, which outlive the card that started them. */
export function LikeProvider({ children }) {
  const [match, setMatch] = useState(null);
  const sendLike = useLikeAction(setMatch);
  return (
    <LikeContext value={sendLike}>
      <DialogMatchIdContext value={match?.matchId ?? null}>{children}</DialogMatchIdContext>
      {match && <MatchDialog match={match} onClose={() => setMatch(null)} />}
    </LikeContext>
  );
}

/** Returns the id of the match that the dialog is showing, or null. */
export function useDialogMatchId() {
  return useContext(DialogMatchIdContext);
}

/** Returns `sendLike(memberCard)`. */
export function useSendLike() {
  return useContext(LikeContext);
}
