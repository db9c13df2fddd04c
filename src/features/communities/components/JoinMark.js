import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../../components/index.js';
import { createThemedStyles, durationsMs, radii } from '../../../theme/index.js';

const TRANSITION = {
  transitionProperty: ['backgroundColor', 'transform'],
  transitionDuration: durationsMs.normal,
};

/** The round plus sign that turns into a tick. */
export function JoinMark({ isJoined }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.mark, isJoined && styles.joined, !isMotionReduced && TRANSITION]}>
      <Icon name={isJoined ? 'checkmark' : 'add'} color={isJoined ? 'onAccent' : 'accent'} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.tint,
    transform: [{ rotate: '-90deg' }],
  },
  joined: { backgroundColor: colors.accent, transform: [{ rotate: '0deg' }] },
}));
