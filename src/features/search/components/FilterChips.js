import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { listActiveFilterGroups } from '../activeFilters.js';
import { useFilterLabels } from '../hooks/useFilterLabels.js';

export function FilterChips({ filters, onEdit, onReset }) {
  const { t } = useTranslation();
  const labels = useFilterLabels(filters);
  const activeGroups = listActiveFilterGroups(filters);
  const inactiveGroups = Object.keys(labels).filter((group) => !activeGroups.includes(group));

  const renderChip = (group) => (
    <Chip
      key={group}
      label={labels[group] ?? t(`search.filterGroups.${group}`)}
      isSelected={activeGroups.includes(group)}
      onPress={onEdit}
    />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {activeGroups.map(renderChip)}
      {activeGroups.length > 0 && (
        <Chip isTinted icon="close" label={t('search.reset')} onPress={onReset} />
      )}
      {inactiveGroups.map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
