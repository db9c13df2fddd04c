import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, SkeletonBlock } from '../../../components/index.js';
import { radii, sizes, spacing } from '../../../theme/index.js';

export function QueueSkeleton() {
  return (
    <Skeleton>
      <Card>
        <View style={styles.row}>
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
          <View style={styles.lines}>
            <SkeletonBlock width="40%" />
            <SkeletonBlock width="65%" height={12} />
          </View>
        </View>
        <SkeletonBlock height={190} radius={radii.input} />
        <View style={styles.row}>
          <SkeletonBlock width="36%" height={140} radius={radii.input} />
          <View style={styles.lines}>
            <SkeletonBlock width="60%" />
            <SkeletonBlock />
            <SkeletonBlock />
          </View>
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
