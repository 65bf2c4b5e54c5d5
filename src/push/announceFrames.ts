import type {Schemas} from '../api/types';
import type {SystemNotification, SystemNotifier} from '../contexts/deviceTypes';
import {getRetraction} from '../domain/notices';
import {i18n} from '../i18n';
import {updateDeliveryState} from './deliveryState';

type Notice = Schemas['Notice'];

/** After a long absence, only the newest notices alert. The inbox has the rest. */
export const MAX_ALERT_COUNT = 5;
const MAX_ANNOUNCED_ID_COUNT = 1000;

function createNotification(notice: Notice): SystemNotification {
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

/** Records `notices` as announced, and returns those that were not already. */
async function claimNotices(notices: Notice[]): Promise<Notice[]> {
  let newNotices: Notice[] = [];
  await updateDeliveryState(state => {
    newNotices = notices.filter(({id}) => !state.announcedIds.includes(id));
    const announcedIds = [
      ...state.announcedIds,
      ...newNotices.map(({id}) => id),
    ];
    return {
      ...state,
      announcedIds: announcedIds.slice(-MAX_ANNOUNCED_ID_COUNT),
    };
  });
  return newNotices;
}

/** Alerts once for each new notice, and rewrites the retracted ones. */
export async function announceFrames(
  frames: Schemas['NoticeFrame'][],
  notifier: SystemNotifier,
): Promise<void> {
  const newNotices = await claimNotices(
    frames.filter(frame => frame.shouldAlert).map(frame => frame.notice),
  );
  if ((await notifier.checkPermission()) !== 'granted') {
    return;
  }
  for (const notice of newNotices.slice(-MAX_ALERT_COUNT)) {
    await notifier.showNotification(createNotification(notice));
  }
  for (const notice of frames
    .map(frame => frame.notice)
    .filter(getRetraction)) {
    await notifier.updateNotification(createNotification(notice));
  }
}
