import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

type Moment = string | number | Date;

export type DateWording = {
  /** 6 Jan 2027, or 2027年1月6日. */
  date: (moment: Moment) => string;
  /** 15:04. */
  time: (moment: Moment) => string;
  dateTime: (moment: Moment) => string;
  /** "5 min ago", and the date once a week has passed. */
  relative: (moment: Moment, now?: Moment) => string;
};

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

function inHongKong(moment: Moment): TZDate {
  // Hong Kong has no summer time, and a named zone needs more of Intl than Hermes promises.
  return new TZDate(new Date(moment), '+08:00');
}

/** Words moments in Hong Kong time, wherever the phone is. */
export function dateWording(t: TFunction): DateWording {
  function date(moment: Moment): string {
    const local = inHongKong(moment);
    return t('common.time.date', {
      year: local.getFullYear(),
      month: t('common.time.months').split(' ')[local.getMonth()],
      day: local.getDate(),
    });
  }

  function time(moment: Moment): string {
    return lightFormat(inHongKong(moment), 'HH:mm');
  }

  function relative(moment: Moment, now: Moment = Date.now()): string {
    const minutes = differenceInMinutes(now, moment);
    const hours = Math.floor(minutes / MINUTES_PER_HOUR);
    if (minutes < 1) {
      return t('common.time.justNow');
    }
    if (hours < 1) {
      return t('common.time.minutesAgo', { minutes });
    }
    if (hours < HOURS_PER_DAY) {
      return t('common.time.hoursAgo', { hours });
    }
    const days = differenceInCalendarDays(inHongKong(now), inHongKong(moment));
    if (days === 1) {
      return t('common.time.yesterday');
    }
    return days < DAYS_PER_WEEK
      ? t('common.time.daysAgo', { days })
      : date(moment);
  }

  return {
    date,
    time,
    dateTime: moment => `${date(moment)} ${time(moment)}`,
    relative,
  };
}

export function useDates(): DateWording {
  return dateWording(useTranslation().t);
}
