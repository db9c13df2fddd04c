import { QueryFallback, Screen } from '../../../components/index.js';
import { useOwnDocument } from '../../../hooks/useOwnDocument.js';

/** Renders `children(profile)`, or a `Frame` with the fallback until the profile has loaded. */
export function WithOwnProfile({ Frame = Screen, skeleton, children, ...frameProps }) {
  const query = useOwnDocument('profiles');
  if (query.data) return children(query.data);
  return (
    <Frame {...frameProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Frame>
  );
}
