import { useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BackButton, Logo } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { StepProgress } from './StepProgress.js';

export function StepHeader({ stepNumber, stepCount, trailing }) {
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  return (
    <View style={styles.header}>
      {isFirstRoute ? <Logo /> : <BackButton />}
      <StepProgress stepNumber={stepNumber} stepCount={stepCount} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
