import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { markNoticesRead } from '../lib/notices';
import { appendNoticePage } from '../query/noticePages';
import { fetchNoticePage } from '../services/notices';
import { useUserScope } from './useAppContext';
import { useOutbox, useOutboxItems } from './useOutbox';
import { useResource } from './useResource';

/** data is { results, next, unreadCount }, with the notices read on this phone already marked. */
export function useNotices() {
  const query = useResource('notices');
  const readItems = useOutboxItems('markNoticeRead');
  const data = useMemo(() => {
    const noticeIds = readItems.map(({ payload }) => payload.noticeId);
    return query.data && markNoticesRead(query.data, noticeIds);
  }, [query.data, readItems]);
  return { ...query, data };
}

export function useOlderNotices() {
  const { api, cache } = useUserScope();
  const { mutate, isPending, error } = useMutation({
    async mutationFn(nextUrl) {
      const page = await fetchNoticePage(api, { nextUrl });
      await cache.updateData('notices', (notices) =>
        notices.next === nextUrl ? appendNoticePage(notices, page) : notices,
      );
    },
    networkMode: 'always',
    gcTime: 0,
  });
  return { loadPage: (nextUrl) => nextUrl && !isPending && mutate(nextUrl), isPending, error };
}

export function useMarkNoticeRead(notice) {
  const outbox = useOutbox();
  const { id: noticeId, title, isUnread } = notice;

  useEffect(() => {
    if (isUnread) {
      // If the phone's storage is full, the notice stays unread, which the list shows.
      outbox.enqueue('markNoticeRead', { noticeId, title }).catch(() => {});
    }
  }, [outbox, noticeId, title, isUnread]);
}
