import {Pill} from '../Pill';
import type {StatusLabel} from './statusLabels';

const TONE_ICONS = {
  success: undefined,
  neutral: undefined,
  warning: 'calendar-remove',
  error: 'cancel',
} as const;

/** Draws one of the `labels` of `useOpeningStatus`. */
export function StatusPill({label, tone}: StatusLabel) {
  return <Pill label={label} tone={tone} icon={TONE_ICONS[tone]} />;
}
