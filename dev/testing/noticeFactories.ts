import type {Schemas} from '../../src/api/types';

let createdCount = 0;

/** Each notice is newer than the previous one. */
export function createNotice(
  overrides: Partial<Schemas['InboxNotice']> = {},
): Schemas['InboxNotice'] {
  createdCount++;
  return {
    id: `notice-${createdCount}`,
    sequence: createdCount,
    trackId: 'track-1',
    trackName: 'Pinar Alto',
    category: 'condition',
    title: `Notice ${createdCount}`,
    body: 'Ripped deep and watered.',
    sentAt: '2027-01-11T08:00:00Z',
    firstDay: null,
    lastDay: null,
    withdrawnAt: null,
    closureEndedAt: null,
    isRead: false,
    ...overrides,
  };
}

export function createNoticeFrame(
  notice = createNotice(),
  overrides: Partial<Schemas['NoticeFrame']> = {},
): Schemas['NoticeFrame'] {
  return {type: 'notice', notice, track: null, shouldAlert: true, ...overrides};
}

export function createInboxPage(
  items: Schemas['InboxNotice'][],
  overrides: Partial<Schemas['InboxPage']> = {},
): Schemas['InboxPage'] {
  const notices = [...(overrides.followed ?? []), ...items];
  return {
    followed: [],
    items,
    nextCursor: null,
    unreadCount: notices.filter(notice => !notice.isRead).length,
    latestSequence: Math.max(0, ...notices.map(notice => notice.sequence)),
    ...overrides,
  };
}
