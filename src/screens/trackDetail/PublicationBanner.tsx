import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/Banner';
import type {SheetTrack} from './useTrack';

const STATUS_STYLES = {
  pending: {icon: 'timer-sand', tone: 'warning'},
  rejected: {icon: 'close-octagon', tone: 'error'},
  archived: {icon: 'archive', tone: 'neutral'},
} as const;

/** Tells a track's administrators why riders cannot see it. */
export function PublicationBanner({track}: {track: SheetTrack}) {
  const {t} = useTranslation();
  const {status, rejectionReason} = track;
  if (status === 'published') {
    return null;
  }
  return (
    <Banner
      {...STATUS_STYLES[status]}
      message={t(`common.trackStatuses.${status}`)}
      detail={t(`trackDetail.status.${status}`, {rejectionReason})}
    />
  );
}
