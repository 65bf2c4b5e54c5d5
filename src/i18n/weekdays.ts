import {format, setISODay} from 'date-fns';

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'long' | 'short',
): string {
  return format(
    setISODay(new Date(), weekday),
    style === 'long' ? 'EEEE' : 'EEE',
  );
}
