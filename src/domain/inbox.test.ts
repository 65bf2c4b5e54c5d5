import {createInboxPage, createNotice} from '../../dev/testing/noticeFactories';
import {applyNotice, markNoticesRead} from './inbox';

const UNFILTERED = {category: null, isFollowed: false};

test.each([
  [false, 'items'],
  [true, 'followed'],
])('with isFollowed %s, a new notice leads `%s`', (isFollowed, list) => {
  const pages = [
    createInboxPage([createNotice()], {followed: [createNotice()]}),
  ];
  const notice = createNotice();

  const [page] = applyNotice(pages, notice, {category: null, isFollowed});

  expect(page[list]).toEqual([notice, ...pages[0][list]]);
  expect(page.unreadCount).toBe(3);
});

test('a repeated notice changes nothing', () => {
  const notice = createNotice();
  const pages = applyNotice([createInboxPage([])], notice, UNFILTERED);

  const nextPages = applyNotice(pages, notice, UNFILTERED);

  expect(nextPages).toEqual(pages);
});

test('a notice of another category is counted but not listed', () => {
  const placement = {category: 'race', isFollowed: false};

  const [page] = applyNotice([createInboxPage([])], createNotice(), placement);

  expect(page).toMatchObject({items: [], unreadCount: 1});
});

test('a withdrawn notice on a later page no longer counts as unread', () => {
  const notice = createNotice();
  const pages = [
    createInboxPage([createNotice()], {unreadCount: 2}),
    createInboxPage([notice]),
  ];
  const withdrawnAt = '2027-01-11T09:00:00Z';

  const [firstPage, secondPage] = applyNotice(
    pages,
    {...notice, withdrawnAt},
    UNFILTERED,
  );

  expect(secondPage.items).toEqual([{...notice, withdrawnAt, isRead: true}]);
  expect(firstPage.unreadCount).toBe(1);
});

test('marking all as read leaves a newer notice unread', () => {
  const [older, newer] = [createNotice(), createNotice()];

  const [page] = markNoticesRead([createInboxPage([newer, older])], {
    throughSequence: older.sequence,
  });

  expect(page.items.map(notice => notice.isRead)).toEqual([false, true]);
  expect(page.unreadCount).toBe(1);
});

test('a capped count stays capped when one notice is read', () => {
  const notice = createNotice();
  const pages = [createInboxPage([notice], {unreadCount: 100})];

  const [page] = markNoticesRead(pages, {noticeIds: [notice.id]});

  expect(page.unreadCount).toBe(100);
});
