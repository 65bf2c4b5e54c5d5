import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {Pill} from '../../components/Pill';
import type {Tone} from '../../theme';

const STATUS_TONES: Record<Schemas['TrackStatus'], Tone> = {
  pending: 'warning',
  published: 'success',
  rejected: 'error',
  archived: 'neutral',
};

export function TrackStatusPill({status}: {status: Schemas['TrackStatus']}) {
  const {t} = useTranslation();
  return (
    <Pill
      tone={STATUS_TONES[status]}
      label={t(`common.trackStatuses.${status}`)}
    />
  );
}
