/** Rounds halves up. Returns null without items. */
export function calculateReadinessPercent(metCount, itemCount) {
  return itemCount === 0 ? null : Math.round((100 * metCount) / itemCount);
}

/** met is as of the last fetch, so an item whose metUntil has passed since then becomes unmet here. */
function applyExpiry(item, today) {
  const hasExpired = item.met && Boolean(item.metUntil) && item.metUntil < today;
  return hasExpired ? { ...item, met: false, reasonCode: 'expired' } : item;
}

/** Returns { items, metCount, itemCount, percent }, with the unmet items first. */
export function evaluateReadiness({ readinessItems }, today) {
  const items = readinessItems.map((item) => applyExpiry(item, today));
  const metItems = items.filter(({ met }) => met);
  return {
    items: [...items.filter(({ met }) => !met), ...metItems],
    metCount: metItems.length,
    itemCount: items.length,
    percent: calculateReadinessPercent(metItems.length, items.length),
  };
}

/** Returns the { screen, params } where the user can resolve an item, or null if it is met or staff decide it. */
export function getReadinessLink({ met, reasonCode, documentId, documentType }) {
  if (met || !(documentId || documentType)) {
    return null;
  }
  if (!documentId) {
    return { screen: 'AddDocument', params: { type: documentType } };
  }
  return reasonCode === 'expired'
    ? { screen: 'AddDocument', params: { type: documentType, replacesId: documentId } }
    : { screen: 'Document', params: { documentId } };
}
