const KINDS = ['allotment', 'advance'];

/** A kind that this version lacks is 'other'. */
export function getFinanceKind(item) {
  return KINDS.includes(item.kind) ? item.kind : 'other';
}

/** Returns the kinds that have items, in a fixed order. */
export function getPresentKinds(items) {
  return [...KINDS, 'other'].filter((kind) => items.some((item) => getFinanceKind(item) === kind));
}

/** A status is the company's own word, which may come as a code such as ON_HOLD. */
export function normalizeFinanceStatus(status) {
  return status
    .replace(/[_\s]+/g, ' ')
    .trim()
    .toLowerCase();
}
