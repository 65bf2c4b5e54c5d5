import {compact} from 'lodash-es';

import type {Schemas} from '../../api/types';
import {i18n} from '../../i18n';

export function formatTypeAndLocality({
  type,
  locality,
}: Pick<Schemas['TrackSummary'], 'type' | 'locality'>): string {
  return compact([i18n.t(`common.trackTypes.${type}`), locality]).join(' · ');
}
