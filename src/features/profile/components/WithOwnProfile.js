import { Fragment } from 'react';
import { QueryFallback, Screen } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useOwnDocument } from '../../../hooks/useOwnDocument.js';

/** Renders `children(profile)`, or a `Frame` with the fallback until the profile has loaded. */
export function WithOwnProfile({ Frame = Screen, skeleton, children, ...frameProps }) {
  const query = useOwnDocument('profiles');
  const { eligibility } = useMember();
  // The form has other fields for each eligibility, so a change of it mounts a new form.
  if (query.data) return <Fragment key={eligibility}>{children(query.data)}</Fragment>;
  return (
    <Frame {...frameProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Frame>
  );
}
