import { StyleSheet } from 'react-native';
import { QueryFallback, Skeleton, SkeletonBlock } from '../../../components/index.js';
import { radii, spacing } from '../../../theme/index.js';

function MessagesSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="68%" height={66} radius={radii.bubble} />
      <SkeletonBlock width="56%" height={44} radius={radii.bubble} style={styles.own} />
      <SkeletonBlock width="44%" height={44} radius={radii.bubble} />
      <SkeletonBlock width="72%" height={66} radius={radii.bubble} style={styles.own} />
    </Skeleton>
  );
}

/** What a chat shows until `query` has data. */
export function ChatFallback({ query }) {
  return <QueryFallback query={query} skeleton={<MessagesSkeleton />} />;
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xl },
  own: { alignSelf: 'flex-end' },
});
