import { fetchNoticePage } from '../services/notices';

export function appendNoticePage(notices, page) {
  const loadedIds = new Set(notices.results.map(({ id }) => id));
  return { ...page, results: [...notices.results, ...page.results.filter(({ id }) => !loadedIds.has(id))] };
}

/** Refetches as far back as the user has scrolled, so that an older notice does not vanish while it is read. */
export async function fetchLoadedNotices(api, { signal }, cachedNotices) {
  let notices = await fetchNoticePage(api, { signal });
  while (notices.next && notices.results.length < (cachedNotices?.results.length ?? 0)) {
    notices = appendNoticePage(notices, await fetchNoticePage(api, { nextUrl: notices.next, signal }));
  }
  return notices;
}
