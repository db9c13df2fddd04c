import { CONTACT_MASK } from '@hidamari/functions/domain/contactMasking.js';
import { setStringAsync } from 'expo-clipboard';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, Touchable } from '../../../components/index.js';
import { useToast } from '../../../context/ToastContext.js';
import { playLightHaptic } from '../../../services/haptics.js';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';

// Nested text takes no padding, and a no-break space keeps the icon and the word together.
const PILL_SPACE = '\u00A0';

function MaskPill() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AppText variant="bodyLarge" style={styles.pill}>
      {PILL_SPACE}
      <Icon name="lock-closed" size={12} color="accent" />
      {`${PILL_SPACE}${t('chat.masked')}${PILL_SPACE}`}
    </AppText>
  );
}

export function MessageBubble({ body, isOwn, isMasked, isSending, hasTail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const textParts = isMasked ? body.split(CONTACT_MASK) : [body];
  const text = textParts.join(t('chat.maskedInline'));

  async function copyText() {
    playLightHaptic();
    await setStringAsync(text);
    showToast(t('chat.copied'));
  }

  return (
    <Touchable
      label={isOwn ? t('chat.ownPreview', { text }) : text}
      accessibilityActions={[{ name: 'longpress', label: t('chat.copy') }]}
      onAccessibilityAction={copyText}
      onLongPress={copyText}
      aria-busy={isSending}
      style={[
        styles.bubble,
        isOwn && styles.own,
        hasTail && (isOwn ? styles.ownTail : styles.partnerTail),
      ]}
    >
      <AppText variant="bodyLarge" color={isOwn ? 'onAccent' : 'text'}>
        {textParts.map((textPart, partIndex) => (
          <Fragment key={partIndex}>
            {partIndex > 0 && <MaskPill />}
            {textPart}
          </Fragment>
        ))}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10.5,
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  own: { backgroundColor: colors.accent },
  ownTail: { borderBottomRightRadius: spacing.xs },
  partnerTail: { borderBottomLeftRadius: spacing.xs },
  pill: {
    fontSize: 13,
    fontWeight: '600',
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
}));
