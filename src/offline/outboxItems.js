/**
 * @typedef {object} OutboxItem
 * @property {string} id Sent as Idempotency-Key.
 * @property {number} sequence The order of enqueueing, which a change of the clock cannot disturb.
 * @property {string} type A key of WRITES.
 * @property {string} recordKey Items with the same key are sent in order.
 * @property {object} payload
 * @property {{ path: string, mime: string, sizeBytes: number }[]} attachments Files that the item owns.
 * @property {number} createdAt
 * @property {'waiting' | 'held' | 'paused' | 'refused'} status held: by the user. paused: after repeated errors.
 * @property {{ code: string, fields: object } | null} refusal
 * @property {number} errorReplyCount
 * @property {object | null} checkpoint What a resumable transfer needs to continue; sentBytes is shown as progress.
 */

export function sortItems(itemsById) {
  return Object.values(itemsById).sort((first, second) => first.sequence - second.sequence);
}

export function isTransfer(item) {
  return item.attachments.length > 0;
}

export function getAcknowledgedBytes(item) {
  return item.checkpoint?.sentBytes ?? 0;
}

export function getItemSizeBytes(item) {
  return isTransfer(item)
    ? item.attachments.reduce((total, { sizeBytes }) => total + sizeBytes, 0)
    : JSON.stringify(item.payload).length;
}

/** Returns the waiting items that no earlier item of the same record blocks. A refused item blocks nothing. */
export function selectSendableItems(sortedItems) {
  const blockedRecordKeys = new Set();
  return sortedItems.filter(({ recordKey, status }) => {
    const isSendable = status === 'waiting' && !blockedRecordKeys.has(recordKey);
    if (status !== 'refused') {
      blockedRecordKeys.add(recordKey);
    }
    return isSendable;
  });
}
