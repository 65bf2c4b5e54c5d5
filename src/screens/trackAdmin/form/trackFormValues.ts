import {isEqual, pick} from 'lodash-es';
import {z} from 'zod';

import {fieldLimits} from '../../../api/fieldLimits';
import type {Schemas} from '../../../api/types';
import type {PickedMedia} from '../../../contexts/deviceTypes';
import type {Coordinates} from '../../../domain/coordinates';
import {
  createOptionalTextRule,
  createTextRule,
  emailRule,
} from '../../../forms/rules';
import {i18n} from '../../../i18n';
import {formatWeekday} from '../../../i18n/weekdays';
import {
  createHoursRows,
  createWeekHours,
  findOverlappingDay,
  type WeekHours,
} from '../hours/weekHours';

/** Null leaves the stored photo or video as it is. */
export type MediaChange = PickedMedia | 'removed' | null;

const limits = fieldLimits.TrackUpdate;

const hoursRule = z.custom<WeekHours>().superRefine((hours, context) => {
  const dayIndex = findOverlappingDay(hours);
  if (dayIndex !== undefined) {
    const day = formatWeekday(dayIndex + 1, 'long');
    context.addIssue(i18n.t('trackAdmin.hours.overlap', {day}));
  }
});

/** The keys are in the order of the fields on the screen. */
export const trackFormSchema = z.object({
  name: createTextRule(limits.name),
  type: z.custom<Schemas['TrackType']>(),
  position: z
    .custom<Coordinates | null>()
    .pipe(
      z.object(
        {lat: z.number(), lng: z.number()},
        {error: () => i18n.t('trackAdmin.position.required')},
      ),
    ),
  description: createTextRule(limits.description),
  photo: z.custom<MediaChange>(),
  video: z.custom<MediaChange>(),
  priceText: createTextRule(limits.priceText),
  hours: hoursRule.transform(createHoursRows),
  hoursNote: createOptionalTextRule(limits.hoursNote),
  services: z.custom<Schemas['Service'][]>(),
  photographer: createOptionalTextRule(limits.photographer),
  phone: createOptionalTextRule(limits.phone),
  email: createOptionalTextRule(limits.email).pipe(emailRule.nullable()),
  website: createOptionalTextRule(limits.website),
});

export type TrackFormValues = z.input<typeof trackFormSchema>;
export type ValidTrackValues = z.output<typeof trackFormSchema>;
export type TrackFieldName = keyof TrackFormValues;

export const TRACK_FIELD_NAMES = trackFormSchema.keyof().options;

export function createFormValues(
  track: Schemas['TrackDetail'] | null,
): TrackFormValues {
  return {
    name: track?.name ?? '',
    type: track?.type ?? 'motocross',
    position: track && {lat: track.lat, lng: track.lng},
    description: track?.description ?? '',
    photo: null,
    video: null,
    priceText: track?.priceText ?? '',
    hours: createWeekHours(track?.hours ?? []),
    hoursNote: track?.hoursNote ?? '',
    services: [...(track?.services ?? [])].sort(),
    photographer: track?.photographer ?? '',
    phone: track?.phone ?? '',
    email: track?.email ?? '',
    website: track?.website ?? '',
  };
}

/**
 * Merges two edits of `base`; `local` wins a field that both changed.
 * `conflictNames` has the fields that `remote` changed to something else than
 * `local` holds, which the user has therefore not seen.
 */
export function mergeFormValues({
  base,
  local,
  remote,
}: Record<'base' | 'local' | 'remote', TrackFormValues>) {
  const locallyEditedNames = TRACK_FIELD_NAMES.filter(
    name => !isEqual(local[name], base[name]),
  );
  return {
    values: {...remote, ...pick(local, locallyEditedNames)},
    conflictNames: TRACK_FIELD_NAMES.filter(
      name =>
        !isEqual(remote[name], base[name]) &&
        !isEqual(remote[name], local[name]),
    ),
  };
}
