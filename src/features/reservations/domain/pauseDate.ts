import { z } from 'zod';

import type { CalendarDate } from '../../../core/format/dates';

const TYPED_DATE_PATTERN = /^(\d{1,2})[.,/ -]+(\d{1,2})[.,/ -]+(\d{2}|20\d{2})$/;

/** Converts `5.3.27` and `05.03.2027` to `2027-03-05`. Other text becomes an empty string. */
function toIsoDate(text: string): string {
  const [, day, month, year] = TYPED_DATE_PATTERN.exec(text.trim()) ?? [];
  return day && month && year
    ? `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : '';
}

/** Parses the end of a pause as the member types it. */
export function createPauseDateSchema(today: CalendarDate) {
  return z
    .string()
    .transform(toIsoDate)
    .pipe(
      z.iso
        .date({ error: 'Bitte ein Datum als TT.MM.JJJJ eingeben.', abort: true })
        .refine((date) => date > today, 'Das Datum muss in der Zukunft liegen.'),
    );
}
