import type {Schemas} from '../api/types';
import type {SystemNotification, SystemNotifier} from '../contexts/deviceTypes';
import {getRetraction} from '../domain/notices';
import {i18n} from '../i18n';
import {updateDeliveryState} from './deliveryState';

/** After a long absence, only the newest notices alert. The inbox has the rest. */
export const MAX_ALERT_COUNT = 5;
const MAX_ANNOUNCED_ID_COUNT = 1000;

function createNotification(notice: Schemas['Notice']): SystemNotification {
  const retraction = getRetraction(notice);
  return {
    id: notice.id,
    trackId: notice.trackId,
    title: `${notice.trackName}: ${notice.title}`,
    body: retraction
      ? i18n.t(`notices.retractions.${retraction}.message`)
      : notice.body,
  };
}

/** Alerts once for each new notice, and rewrites the retracted ones. */
export function announceFrames(
  frames: Schemas['NoticeFrame'][],
  notifier: SystemNotifier,
): Promise<void> {
  return updateDeliveryState(async state => {
    const newNotices = [];
    for (const {notice, shouldAlert} of frames) {
      if (getRetraction(notice)) {
        await notifier.updateNotification(createNotification(notice));
      } else if (shouldAlert && !state.announcedIds.includes(notice.id)) {
        newNotices.push(notice);
      }
    }
    for (const notice of newNotices.slice(-MAX_ALERT_COUNT)) {
      if ((await notifier.checkPermission()) === 'granted') {
        await notifier.showNotification(createNotification(notice));
      }
    }
    const announcedIds = [
      ...state.announcedIds,
      ...newNotices.map(({id}) => id),
    ];
    return {
      ...state,
      announcedIds: announcedIds.slice(-MAX_ANNOUNCED_ID_COUNT),
    };
  });
}
