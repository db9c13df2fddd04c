import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/index.js';
import { radii, spacing } from '../../../theme/index.js';

/** The loading state of ProfileSections. With `hasSummary` it also covers ProfileSummary. */
export function ProfileSkeleton({ hasSummary }) {
  return (
    <Skeleton>
      {hasSummary && <SkeletonBlock width="45%" height={28} />}
      {hasSummary && <SkeletonBlock width="65%" style={styles.beforeGap} />}
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" style={styles.beforeGap} />
      <SkeletonBlock height={220} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  beforeGap: { marginBottom: spacing.sm },
});
