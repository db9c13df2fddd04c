import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Art } from './Art.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';

/** Shown through `useConfirmation`. Without `confirmLabel` it is an alert with only OK. */
export function ConfirmationDialog({
  art,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Dialog onClose={() => onAnswer(false)}>
      {art && (
        <View style={styles.circle}>
          <Art name={art} size={52} />
        </View>
      )}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      <View style={styles.buttons}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel ?? t('common.ok')}
          onPress={() => onAnswer(true)}
        />
        {confirmLabel && (
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        )}
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
}));
