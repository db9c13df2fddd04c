import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/index.js';
import { useResultCardStyles } from './resultCardStyles.js';

export function ResultsSkeleton() {
  const cardStyles = useResultCardStyles();
  return (
    <Skeleton>
      {[0, 1].map((cardIndex) => (
        <View key={cardIndex} style={cardStyles.card}>
          <SkeletonBlock height="auto" radius={0} style={cardStyles.photo} />
          <View style={cardStyles.body}>
            <SkeletonBlock width="40%" height={22} />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="100%" />
            <SkeletonBlock width="85%" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
