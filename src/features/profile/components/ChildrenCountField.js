import { MAX_CHILDREN_COUNT } from '@hidamari/functions/domain/limits.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';

/** A stepper from blank to MAX_CHILDREN_COUNT. Stepping down from 1 clears the count. */
export function ChildrenCountField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'childrenCount' });
  const count = field.value ?? 0;
  const describeCount = (childCount) =>
    childCount ? t('common.childCount', { count: childCount }) : t('profile.detail.notAnswered');

  function changeCount(newCount) {
    field.onChange(newCount || null);
    AccessibilityInfo.announceForAccessibility(describeCount(newCount));
  }

  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{t('profile.fields.childrenCount')}</AppText>
      <IconButton
        variant="tint"
        icon="remove"
        label={t('profile.edit.removeChild')}
        isDisabled={count === 0}
        onPress={() => changeCount(count - 1)}
      />
      <AppText variant="heading" isCentered aria-label={describeCount(count)} style={styles.count}>
        {count || '—'}
      </AppText>
      <IconButton
        variant="tint"
        icon="add"
        label={t('profile.edit.addChild')}
        isDisabled={count === MAX_CHILDREN_COUNT}
        onPress={() => changeCount(count + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  count: { minWidth: 32 },
});
