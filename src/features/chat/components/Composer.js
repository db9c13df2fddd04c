import { MAX_MESSAGE_LENGTH } from '@hidamari/functions/domain/limits.js';
import { messageBodySchema } from '@hidamari/functions/domain/schemas/message.js';
import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import { AppText, AppTextInput, IconButton } from '../../../components/index.js';
import { useStoredState } from '../../../hooks/useStoredState.js';
import { formatNumber } from '../../../locales/formatNumber.js';
import { createThemedStyles, radii, spacing, typography } from '../../../theme/index.js';

export const COMPOSER_INPUT_ID = 'messageComposer';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

function LengthCounter({ length }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  return (
    <View style={styles.counter}>
      {isTooLong && (
        <AppText variant="caption" color="danger" role="alert" style={styles.error}>
          {t('validation.messageTooLong')}
        </AppText>
      )}
      <AppText variant="caption" color={isTooLong ? 'danger' : 'textMuted'}>
        {`${formatNumber(length)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
      </AppText>
    </View>
  );
}

/** The send box. It owns the draft, so a keystroke renders nothing else. */
export function Composer({ ref, matchId, onSend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef(null);
  const [draft, setDraft] = useStoredState(`draft:${matchId}`, v.string(), '');
  const { success: isValid, output: body } = v.safeParse(messageBodySchema, draft);

  useImperativeHandle(ref, () => ({
    appendText(text) {
      setDraft([draft, text].filter(Boolean).join('\n'));
      inputRef.current.focus();
    },
  }));

  function sendDraft() {
    onSend(body);
    setDraft('');
  }

  return (
    <>
      {body.length >= COUNTER_THRESHOLD && <LengthCounter length={body.length} />}
      <View style={styles.frame}>
        {/* Enter inserts a line break and never sends, so it is safe for confirming IME input. */}
        <AppTextInput
          ref={inputRef}
          nativeID={COMPOSER_INPUT_ID}
          multiline
          aria-label={t('chat.messageLabel')}
          placeholder={t('chat.messagePlaceholder')}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          variant="accent"
          icon="arrow-up"
          label={t('chat.send')}
          isDisabled={!isValid}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: 3,
    paddingLeft: spacing.lg,
    borderRadius: radii.card + 1,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 124,
    marginVertical: spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
  },
  counter: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  error: { flex: 1 },
}));
