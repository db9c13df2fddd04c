import { PREFECTURES, REGIONS } from '@hidamari/functions/domain/prefectures.js';
import { filterPrefectures } from '@hidamari/functions/domain/prefectureSearch.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Chip, ChipGroup } from './Chip.js';
import { SearchField } from './SearchField.js';
import { Sheet } from './Sheet.js';
import { StateView } from './StateView.js';

function listSections(query, language) {
  if (query.trim() !== '') return [{ id: 'results', prefectures: filterPrefectures(query) }];
  return REGIONS.map(({ id, name }) => ({
    id,
    title: name[language],
    prefectures: PREFECTURES.filter(({ region }) => region === id),
  }));
}

// The query lives inside the sheet's portal: state that crosses it reaches a controlled input one
// render late, which interrupts IME composition.
function PrefectureList({ selectedIds, maxCount, onSelect }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const sections = listSections(query, i18n.language);
  const isFull = maxCount > 1 && selectedIds.length >= maxCount;
  return (
    <>
      <SearchField
        label={t('common.prefectureSheet.search')}
        value={query}
        onChangeText={setQuery}
      />
      {sections.map(({ id, title, prefectures }) => (
        <View key={id} style={styles.section}>
          {title && (
            <AppText variant="label" color="textMuted" role="heading">
              {title}
            </AppText>
          )}
          <ChipGroup>
            {prefectures.map((prefecture) => (
              <Chip
                key={prefecture.id}
                role={maxCount === 1 ? 'radio' : 'checkbox'}
                label={prefecture.name[i18n.language]}
                isSelected={selectedIds.includes(prefecture.id)}
                isDisabled={isFull && !selectedIds.includes(prefecture.id)}
                onPress={() => onSelect(prefecture.id)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
      {sections[0].prefectures.length === 0 && (
        <StateView
          art="world-map"
          title={t('common.prefectureSheet.emptyTitle')}
          message={t('common.prefectureSheet.emptyMessage')}
        />
      )}
    </>
  );
}

/** `onChange` receives an array of ids. With a `maxCount` of 1, choosing closes the sheet. */
export function PrefectureSheet({ isOpen, onClose, selectedIds, onChange, maxCount }) {
  const { t } = useTranslation();

  function handleSelect(prefectureId) {
    if (maxCount === 1) {
      onChange([prefectureId]);
      onClose();
    } else if (selectedIds.includes(prefectureId)) {
      onChange(selectedIds.filter((id) => id !== prefectureId));
    } else {
      onChange([...selectedIds, prefectureId]);
    }
  }

  const footer = maxCount > 1 && (
    <>
      <AppText variant="caption" color="textMuted" isCentered aria-live="polite">
        {t('common.prefectureSheet.selection', { selectedCount: selectedIds.length, maxCount })}
      </AppText>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common.clear')}
          onPress={() => onChange([])}
          style={styles.button}
        />
        <Button label={t('common.done')} onPress={onClose} style={styles.button} />
      </View>
    </>
  );

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={onClose}
      title={t('common.prefectureSheet.title')}
      footer={footer}
    >
      <PrefectureList selectedIds={selectedIds} maxCount={maxCount} onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, marginTop: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs },
  button: { flex: 1 },
});
