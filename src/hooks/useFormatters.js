import { TZDateMini } from '@date-fns/tz/date/mini';
import { PREFECTURES } from '@hidamari/functions/domain/prefectures.js';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../locales/formatNumber.js';

function createFormatters(t, language) {
  const formatDate = (instant) => format(instant, t('common.datePattern'));
  const formatTime = (instant) => format(instant, 'HH:mm');

  function formatDay(instant) {
    if (isToday(instant)) return t('common.today');
    if (isYesterday(instant)) return t('common.yesterday');
    return isThisYear(instant) ? format(instant, t('common.dayPattern')) : formatDate(instant);
  }

  return {
    formatNumber,
    formatDate,
    formatTime,
    formatDay,
    formatDayAndTime: (instant) => `${formatDay(instant)} ${formatTime(instant)}`,
    formatTimeOrDay: (instant) => (isToday(instant) ? formatTime(instant) : formatDay(instant)),
    formatJstDate: (instant) => formatDate(new TZDateMini(instant, '+09:00')),
    // Without a zone suffix the string is parsed as local time, so the calendar date is preserved.
    formatBirthDate: (birthDate) => formatDate(new Date(`${birthDate}T12:00:00`)),
    formatYen: (amount) => `¥${formatNumber(amount)}`,
    formatPrefecture: (prefectureId) =>
      PREFECTURES.find(({ id }) => id === prefectureId).name[language],
    formatNameAndAge: ({ nickname, age }) => t('common.nameAndAge', { nickname, age }),
    formatChildren: ({ eligibility, childrenCount }) => {
      if (eligibility === 'open') return t('common.openMember');
      return childrenCount ? t('common.childCount', { count: childrenCount }) : t('common.parent');
    },
    formatReviewReason: ({ code, note }) =>
      [code !== 'other' && t(`common.reviewReasons.${code}`), note].filter(Boolean).join('\n'),
    joinDetails: (details) => details.filter(Boolean).join(t('common.detailSeparator')),
  };
}

/** Returns the formatting functions for the current language. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n.language), [t, i18n.language]);
}
