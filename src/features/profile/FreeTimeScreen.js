import { FREE_TIME_SLOTS } from '@hidamari/functions/domain/freeTime.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Chip,
  ChipGroup,
  Notice,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  SubmitFooter,
} from '../../components/index.js';
import { useToast } from '../../context/ToastContext.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { radii } from '../../theme/index.js';
import { FreeTimeGrid } from './components/FreeTimeGrid.js';
import { WithOwnProfile } from './components/WithOwnProfile.js';
import { useFreeTimeLabel } from './hooks/useFreeTimeLabel.js';
import { useSaveProfile } from './hooks/useSaveProfile.js';

const isWeekend = (slot) => slot.startsWith('sat') || slot.startsWith('sun');
const isEvening = (slot) => slot.endsWith('evening');

const SLOTS_BY_PRESET = {
  weekdayDaytime: FREE_TIME_SLOTS.filter((slot) => !isWeekend(slot) && !isEvening(slot)),
  weekdayEvenings: FREE_TIME_SLOTS.filter((slot) => !isWeekend(slot) && isEvening(slot)),
  weekends: FREE_TIME_SLOTS.filter(isWeekend),
};

function FreeTimeEditor({ header, savedSlots }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const formatFreeTime = useFreeTimeLabel();
  const save = useSaveProfile();
  const [editedSlots, setEditedSlots] = useState(null);
  const slots = editedSlots ?? savedSlots;
  const leaveScreen = useLeaveGuard({ hasChanges: slots.join() !== savedSlots.join() });

  const areAllSelected = (targetSlots) => targetSlots.every((slot) => slots.includes(slot));

  function toggleSlots(targetSlots) {
    const shouldSelect = !areAllSelected(targetSlots);
    setEditedSlots(
      FREE_TIME_SLOTS.filter((slot) =>
        targetSlots.includes(slot) ? shouldSelect : slots.includes(slot),
      ),
    );
  }

  function handleSaved() {
    showToast(t('profile.freeTime.saved'));
    leaveScreen();
  }

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={t('common.save')}
          isBusy={save.isPending}
          error={save.error}
          onSubmit={() => save.mutate({ freeTimeSlots: slots }, { onSuccess: handleSaved })}
        />
      }
    >
      <AppText color="textMuted">{t('profile.freeTime.subtitle')}</AppText>
      <ChipGroup>
        {Object.entries(SLOTS_BY_PRESET).map(([presetName, presetSlots]) => (
          <Chip
            key={presetName}
            role="checkbox"
            label={t(`profile.freeTime.presets.${presetName}`)}
            isSelected={areAllSelected(presetSlots)}
            onPress={() => toggleSlots(presetSlots)}
          />
        ))}
      </ChipGroup>
      <FreeTimeGrid slots={slots} onToggle={(slot) => toggleSlots([slot])} />
      <Notice
        icon="lock-closed"
        title={t('profile.freeTime.privacyTitle')}
        message={t('profile.freeTime.privacyMessage')}
      />
      {slots.length > 0 && (
        <Notice
          tone="surface"
          icon="calendar"
          message={formatFreeTime(slots)}
          actionLabel={t('profile.freeTime.clearAll')}
          onPress={() => setEditedSlots([])}
        />
      )}
    </Screen>
  );
}

export function FreeTimeScreen() {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('profile.freeTime.title')} />;
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={440} radius={radii.card} />
    </Skeleton>
  );
  return (
    <WithOwnProfile header={header} skeleton={skeleton}>
      {(profile) => <FreeTimeEditor header={header} savedSlots={profile.freeTimeSlots} />}
    </WithOwnProfile>
  );
}
