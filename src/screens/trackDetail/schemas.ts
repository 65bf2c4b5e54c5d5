import type {Control} from 'react-hook-form';
import {z} from 'zod';

import {fieldLimits} from '../../api/fieldLimits';
import type {Schemas} from '../../api/types';
import {createOptionalTextRule, createTextRule} from '../../forms/rules';
import {i18n} from '../../i18n';

export const REPORT_REASONS = [
  'closed_for_good',
  'wrong_position',
  'wrong_details',
] as const satisfies Schemas['TrackReportReason'][];

export const ratingSchema = z.object({
  stars: z.number().min(fieldLimits.RatingInput.stars.minimum, {
    error: () => i18n.t('trackDetail.rate.starsRequired'),
  }),
  comment: createOptionalTextRule(fieldLimits.RatingInput.comment),
});

export const claimSchema = z.object({
  message: createTextRule(fieldLimits.ClaimCreate.message),
  contact: createTextRule(fieldLimits.ClaimCreate.contact),
});

export const trackReportSchema = z.object({
  reason: z.enum(REPORT_REASONS, {
    error: () => i18n.t('trackDetail.report.reasonRequired'),
  }),
  message: createOptionalTextRule(fieldLimits.TrackReportCreate.message),
});

export const ratingReportSchema = z.object({
  message: createOptionalTextRule(fieldLimits.RatingReportCreate.message),
});

/** The `control` of a form that `Schema` validates. */
export type FormControl<Schema extends z.ZodObject> = Control<
  z.input<Schema>,
  unknown,
  z.output<Schema>
>;
