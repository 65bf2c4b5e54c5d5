import type {Schemas} from '../api/types';

type InboxPage = Schemas['InboxPage'];
type InboxNotice = Schemas['InboxNotice'];

/** The server stops counting here, so the true count may be higher. */
const MAX_UNREAD_COUNT = 100;

function countUnread(pages: InboxPage[]): number {
  return pages
    .flatMap(page => [...page.followed, ...page.items])
    .filter(notice => !notice.isRead).length;
}

/** Changes the loaded notices. The first page holds the inbox's status. */
function mapNotices(
  pages: InboxPage[],
  mapNotice: (notice: InboxNotice) => InboxNotice,
): InboxPage[] {
  const nextPages = pages.map(page => ({
    ...page,
    followed: page.followed.map(mapNotice),
    items: page.items.map(mapNotice),
  }));
  if (pages[0].unreadCount < MAX_UNREAD_COUNT) {
    nextPages[0].unreadCount -= countUnread(pages) - countUnread(nextPages);
  }
  return nextPages;
}

export function markNoticesRead(
  pages: InboxPage[],
  {noticeIds, throughSequence}: Schemas['NoticeReadRequest'],
): InboxPage[] {
  return mapNotices(pages, notice =>
    noticeIds?.includes(notice.id) || notice.sequence <= (throughSequence ?? 0)
      ? {...notice, isRead: true}
      : notice,
  );
}

export function setInboxStatus(
  [firstPage, ...otherPages]: InboxPage[],
  {unreadCount}: Schemas['InboxStatus'],
): InboxPage[] {
  // `latestSequence` stays: it marks which notices these pages already include.
  return [{...firstPage, unreadCount}, ...otherPages];
}

interface Placement {
  /** The category to which these pages are filtered. */
  category: Schemas['NoticeCategory'] | null;
  isFollowed: boolean;
}

/** Adds a new notice or replaces a changed one. Repeating it changes nothing. */
export function applyNotice(
  pages: InboxPage[],
  notice: Schemas['Notice'],
  {category, isFollowed}: Placement,
): InboxPage[] {
  const [firstPage, ...otherPages] = pages;
  const isWithdrawn = notice.withdrawnAt !== null;
  if (notice.sequence <= firstPage.latestSequence) {
    return mapNotices(pages, loaded =>
      loaded.id === notice.id
        ? {...notice, isRead: loaded.isRead || isWithdrawn}
        : loaded,
    );
  }

  const nextPage = {
    ...firstPage,
    latestSequence: notice.sequence,
    unreadCount: firstPage.unreadCount + (isWithdrawn ? 0 : 1),
  };
  if (category === null || category === notice.category) {
    const list = isFollowed ? 'followed' : 'items';
    nextPage[list] = [{...notice, isRead: isWithdrawn}, ...firstPage[list]];
  }
  return [nextPage, ...otherPages];
}
