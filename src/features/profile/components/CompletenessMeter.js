import { computeProfileCompleteness } from '@hidamari/functions/domain/profileCompleteness.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProgressBar, Touchable } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { sizes, spacing } from '../../../theme/index.js';

const ROUTE_NAME_BY_STEP = {
  photo: 'Photos',
  intro: 'ProfileEdit',
  verification: 'Verification',
  communities: 'Communities',
  morePhotos: 'Photos',
  marriageIntent: 'ProfileEdit',
  occupation: 'ProfileEdit',
  height: 'ProfileEdit',
};

/** How complete the profile is, with a link to the most useful next step. */
export function CompletenessMeter({ profile, photos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { percent, nextStep } = computeProfileCompleteness({ user: useMember(), profile, photos });
  const label = t('profile.me.completeness', { percent });
  return (
    <View>
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      <ProgressBar label={label} percent={percent} />
      {nextStep && (
        <Touchable
          label={t(`profile.me.nextSteps.${nextStep}`)}
          onPress={() => navigation.navigate(ROUTE_NAME_BY_STEP[nextStep])}
          style={styles.nextStep}
        >
          <AppText variant="captionStrong" color="accent" style={styles.nextStepText}>
            {t(`profile.me.nextSteps.${nextStep}`)}
          </AppText>
          <Icon name="chevron-forward" size={14} color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
  nextStep: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  nextStepText: { flexShrink: 1 },
});
