/** Returns the loaded notices with those of noticeIds marked as read, and unreadCount lowered to match. */
export function markNoticesRead(notices, noticeIds) {
  const isNewlyRead = (notice) => notice.isUnread && noticeIds.includes(notice.id);
  return {
    ...notices,
    results: notices.results.map((notice) => (isNewlyRead(notice) ? { ...notice, isUnread: false } : notice)),
    unreadCount: notices.unreadCount - notices.results.filter(isNewlyRead).length,
  };
}
