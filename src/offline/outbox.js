import { createFileStore } from './fileStore';
import { sortItems } from './outboxItems';
import { createOutboxSender } from './outboxSender';

/** Every write is stored here first, then sent. senderOptions are passed to createOutboxSender. */
export function createOutbox({ files, directory, createId, writes, ...senderOptions }) {
  const itemStore = createFileStore({ files, directory, isValid: ({ type }) => type in writes });
  const getItems = () => sortItems(itemStore.store.getState().values);
  const sender = createOutboxSender({ ...senderOptions, files, writes, itemStore, getItems, removeItem });
  let lastSequence = 0;

  async function removeItem(itemId) {
    const attachments = itemStore.get(itemId)?.attachments ?? [];
    await itemStore.remove(itemId);
    const usedPaths = getItems().flatMap((item) => item.attachments.map(({ path }) => path));
    await Promise.all(
      attachments.filter(({ path }) => !usedPaths.includes(path)).map(({ path }) => files.remove(path)),
    );
  }

  function isObsoletedBy(item, newItem) {
    if (item.recordKey !== newItem.recordKey || item.sequence >= newItem.sequence) {
      return false;
    }
    const { supersedes = [] } = writes[newItem.type];
    const isCorrection = item.status === 'refused' && item.type === newItem.type;
    return isCorrection || (supersedes.includes(item.type) && !sender.isSending(item.id));
  }

  return {
    /** { values: { [id]: OutboxItem }, damagedNames } */
    itemStore: itemStore.store,
    /** { [id]: sentBytes } for the items being sent. */
    progressStore: sender.progressStore,
    getItems,
    sendPendingItems: sender.sendPendingItems,
    retryNow: sender.retryNow,
    load: itemStore.load,
    reloadDamagedValues: itemStore.reloadDamagedValues,

    /** Resolves with the item once it is on disk. It replaces a refused item of the same type and record. */
    async enqueue(type, payload, { attachments = [], isHeld = false } = {}) {
      lastSequence = Math.max(lastSequence, getItems().at(-1)?.sequence ?? 0) + 1;
      const item = {
        id: createId(),
        sequence: lastSequence,
        type,
        recordKey: writes[type].getRecordKey(payload),
        payload,
        attachments,
        createdAt: Date.now(),
        status: isHeld ? 'held' : 'waiting',
        refusal: null,
        errorReplyCount: 0,
        checkpoint: null,
      };
      await itemStore.set(item.id, item);
      const obsoleteItems = getItems().filter((earlierItem) => isObsoletedBy(earlierItem, item));
      // The item is stored, so a rejection here would make the user enqueue it twice.
      await Promise.allSettled(obsoleteItems.map(({ id }) => removeItem(id)));
      sender.sendPendingItems();
      return item;
    },

    async hold(itemId) {
      await itemStore.update(itemId, { status: 'held' });
      sender.abort(itemId);
    },

    async resume(itemId) {
      await itemStore.update(itemId, { status: 'waiting', refusal: null, errorReplyCount: 0 });
      sender.retryNow();
    },

    /** Also takes a name from damagedNames. */
    async discard(itemId) {
      await removeItem(itemId);
      sender.abort(itemId);
      sender.sendPendingItems();
    },

    async close() {
      sender.close();
      await itemStore.close();
    },
  };
}
