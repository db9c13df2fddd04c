import { MAX_INTRO_LENGTH } from '@hidamari/functions/domain/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Touchable } from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { IntroIdeasSheet } from './IntroIdeasSheet.js';
import { ProfileTextField } from './ProfileTextField.js';

export function IntroSection({ control, onAppend }) {
  const { t } = useTranslation();
  const [areIdeasOpen, setAreIdeasOpen] = useState(false);
  return (
    <Card>
      <ProfileTextField
        control={control}
        name="intro"
        multiline
        lengthLimit={MAX_INTRO_LENGTH}
        inputStyle={styles.input}
        footerAction={
          <Touchable
            label={t('profile.ideas.open')}
            onPress={() => setAreIdeasOpen(true)}
            style={styles.ideasButton}
          >
            <Icon name="bulb-outline" size={17} color="accent" />
            <AppText variant="captionStrong" color="accent">
              {t('profile.ideas.open')}
            </AppText>
          </Touchable>
        }
      />
      <IntroIdeasSheet
        isOpen={areIdeasOpen}
        onClose={() => setAreIdeasOpen(false)}
        onChoose={onAppend}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 156 },
  ideasButton: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
});
