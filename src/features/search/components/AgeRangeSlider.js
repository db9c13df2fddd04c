import { MAX_AGE, MIN_AGE } from '@hidamari/functions/domain/limits.js';
import MultiSlider from '@ptomasroos/react-native-multi-slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { createThemedStyles, radii, shadows } from '../../../theme/index.js';

const MARKER_SIZE = 28;
const UNMEASURED_TRACK_LENGTH = 200;
const LAST_SINGLE_AGE = 70;

// The last stop means "no upper limit", which leaves the track's length to the common ages.
const AGE_STOPS = [
  ...Array.from({ length: LAST_SINGLE_AGE - MIN_AGE + 1 }, (_, index) => MIN_AGE + index),
  MAX_AGE,
];
const STEP_BY_ACTION_NAME = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_BY_ACTION_NAME).map((name) => ({ name }));

function Marker() {
  return <View style={useStyles().marker} />;
}

/** Shows one end of the range. Screen readers, which cannot drag a marker, adjust it here. */
function Bound({ label, valueText, onStep }) {
  return (
    <View
      accessible
      // On iOS, role="slider" lacks the trait that enables the increment and decrement gestures.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => onStep(STEP_BY_ACTION_NAME[event.nativeEvent.actionName])}
    >
      <AppText variant="rowTitle">{valueText}</AppText>
    </View>
  );
}

export function AgeRangeSlider({ minAge, maxAge, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [trackLength, setTrackLength] = useState(UNMEASURED_TRACK_LENGTH);

  function stepBound(boundName, step) {
    const range = { minAge, maxAge };
    range[boundName] = AGE_STOPS[AGE_STOPS.indexOf(range[boundName]) + step] ?? range[boundName];
    if (range.minAge <= range.maxAge) onChange(range);
  }

  return (
    <View>
      <View style={styles.bounds}>
        <Bound
          label={t('search.minAge')}
          valueText={t('search.age', { age: minAge })}
          onStep={(step) => stepBound('minAge', step)}
        />
        <Bound
          label={t('search.maxAge')}
          valueText={maxAge < MAX_AGE ? t('search.age', { age: maxAge }) : t('search.noAgeLimit')}
          onStep={(step) => stepBound('maxAge', step)}
        />
      </View>
      <View
        style={styles.trackArea}
        onLayout={(event) => setTrackLength(event.nativeEvent.layout.width)}
      >
        <MultiSlider
          key={trackLength}
          values={[minAge, maxAge]}
          optionsArray={AGE_STOPS}
          sliderLength={trackLength}
          onValuesChange={(ages) => onChange({ minAge: ages[0], maxAge: ages[1] })}
          trackStyle={styles.track}
          selectedStyle={styles.selectedTrack}
          markerOffsetY={2}
          customMarker={Marker}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  trackArea: { marginHorizontal: MARKER_SIZE / 2 },
  track: { height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  selectedTrack: { backgroundColor: colors.accent },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  bounds: { flexDirection: 'row', justifyContent: 'space-between' },
}));
