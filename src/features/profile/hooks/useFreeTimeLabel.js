import { DAY_PERIODS } from '@hidamari/functions/domain/enums.js';
import { useTranslation } from 'react-i18next';
import { groupFreeTimeSlots } from '../groupFreeTimeSlots.js';

const PLURAL_RANGES = ['weekdays', 'weekends'];

/** Returns a function that turns slots into text such as "Weekday evenings, Sunday afternoon". */
export function useFreeTimeLabel() {
  const { t } = useTranslation();

  function formatGroup({ range, days, periods }) {
    const day = t(`profile.freeTime.days.${days[0]}`);
    if (periods.length === DAY_PERIODS.length) {
      return t(`profile.freeTime.allDay.${range}`, { day });
    }
    const count = PLURAL_RANGES.includes(range) ? days.length : 1;
    const periodNames = periods.map((period) => t(`profile.freeTime.periods.${period}`, { count }));
    return t(`profile.freeTime.partOfDay.${range}`, {
      day,
      periods: periodNames.join(t('profile.lastListSeparator')),
    });
  }

  return (slots) => groupFreeTimeSlots(slots).map(formatGroup).join(t('profile.listSeparator'));
}
