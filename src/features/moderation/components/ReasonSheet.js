import { MAX_REVIEW_NOTE_LENGTH } from '@hidamari/functions/domain/limits.js';
import { createReasonSchema } from '@hidamari/functions/domain/schemas/reasons.js';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ListRow,
  Notice,
  OfflineNotice,
  Sheet,
  TextField,
} from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { spacing, useTheme } from '../../../theme/index.js';

const WRITTEN_REASON_CODE = 'other';
const SUSPENDING_REASON_CODE = 'underAge';

function ReasonForm({ action, resolvedCount, isOpen, pendingReasonCode, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { name, subjectName, reasonCodes, isDestructive } = action;
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: valibotResolver(createReasonSchema(reasonCodes)),
    defaultValues: { code: WRITTEN_REASON_CODE, note: '' },
  });

  // A note survives a failure or a closed sheet, but never carries over to another decision.
  const decisionKey = JSON.stringify([name, action.input, resolvedCount]);
  useEffect(() => reset(), [decisionKey, reset]);

  function submitReason(code) {
    if (pendingReasonCode) return;
    setValue('code', code);
    handleSubmit((reason) => onSubmit(reason))();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`moderation.actions.${name}.title`, { name: subjectName })}
      footer={
        <Button
          variant={isDestructive ? 'dangerSecondary' : 'secondary'}
          label={t('moderation.reason.submitNote')}
          isBusy={pendingReasonCode === WRITTEN_REASON_CODE}
          isDisabled={!isOnline}
          onPress={() => submitReason(WRITTEN_REASON_CODE)}
        />
      }
    >
      <Notice
        tone={isDestructive ? 'danger' : 'tint'}
        icon={isDestructive ? 'warning' : 'information-circle'}
        message={t(`moderation.actions.${name}.message`)}
      />
      <OfflineNotice />
      <AppText variant="label" color="textMuted" role="heading" style={styles.heading}>
        {t('moderation.reason.choose')}
      </AppText>
      <View style={styles.presets}>
        {reasonCodes
          .filter((code) => code !== WRITTEN_REASON_CODE)
          .map((code) => (
            <ListRow
              key={code}
              title={t(`common.reviewReasons.${code}`)}
              subtitle={
                code === SUSPENDING_REASON_CODE ? t('moderation.reason.suspends') : undefined
              }
              trailing={
                code === pendingReasonCode ? <ActivityIndicator color={colors.accent} /> : null
              }
              isDestructive={isDestructive || code === SUSPENDING_REASON_CODE}
              isDisabled={!isOnline}
              onPress={() => submitReason(code)}
              style={styles.preset}
            />
          ))}
      </View>
      <TextField
        control={control}
        name="note"
        label={t('moderation.reason.note')}
        placeholder={t('moderation.reason.notePlaceholder')}
        lengthLimit={MAX_REVIEW_NOTE_LENGTH}
        multiline
        inputStyle={styles.note}
      />
    </Sheet>
  );
}

/** Asks for a preset or written reason. Takes `reasonSheetProps` of `useModeratorActions`. */
export function ReasonSheet(sheetProps) {
  return sheetProps.action && <ReasonForm {...sheetProps} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  presets: { gap: spacing.sm, marginBottom: spacing.sm },
  preset: { minHeight: 48, paddingVertical: spacing.md },
  note: { minHeight: 68 },
});
