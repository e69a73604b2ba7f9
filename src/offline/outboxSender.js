import { createStore } from 'zustand/vanilla';

import { calculateBackoffMs } from '../lib/backoff';
import { fetchCurrentUser, pingServer } from '../services/session';
import { getAcknowledgedBytes, isTransfer, selectSendableItems } from './outboxItems';

const RETRY_BACKOFF = { baseMs: 2000, maxMs: 300_000 };
const MAX_ERROR_REPLY_COUNT = 3;

/** Sends one transfer and one small write at a time, so that a large upload delays no small write. */
export function createOutboxSender({ api, files, writes, itemStore, getItems, removeItem, isOnline, onItemSent }) {
  const progressStore = createStore(() => ({}));
  const activeSends = new Map();
  const retries = new Map();
  let isClosed = false;

  function setProgress(itemId, sentBytes) {
    if (activeSends.has(itemId)) {
      progressStore.setState({ [itemId]: sentBytes });
    }
  }

  async function sendItem(item, signal) {
    if (isTransfer(item)) {
      // A revoked token is found out before the bytes are spent.
      await fetchCurrentUser(api);
    }
    const { send, successCodes = [] } = writes[item.type];
    let result = null;
    try {
      result = await send(api, item.payload, {
        config: { idempotencyKey: item.id, signal },
        item,
        files,
        reportProgress: (sentBytes) => setProgress(item.id, sentBytes),
        saveCheckpoint: (checkpoint) => itemStore.update(item.id, { checkpoint }),
      });
    } catch (error) {
      if (!successCodes.includes(error.code)) {
        throw error;
      }
    }
    if (!isClosed) {
      await onItemSent(item, result);
      await removeItem(item.id);
      retries.delete(item.id);
    }
  }

  /** item is as it was before the attempt. An attempt that advanced its checkpoint resets the backoff. */
  function scheduleRetry(item, retryAfterSeconds) {
    const hasAdvanced = getAcknowledgedBytes(itemStore.get(item.id)) > getAcknowledgedBytes(item);
    const retry = { failureCount: hasAdvanced ? 1 : (retries.get(item.id)?.failureCount ?? 0) + 1 };
    const delayMs = Math.max(calculateBackoffMs(retry.failureCount, RETRY_BACKOFF), (retryAfterSeconds ?? 0) * 1000);
    retry.timer = setTimeout(() => {
      retry.timer = null;
      sendPendingItems();
    }, delayMs);
    retries.set(item.id, retry);
  }

  /** An error that is not an ApiError is local, such as an unreadable attachment, and counts as a reply. */
  async function countErrorReply(item, error) {
    if (error.status === null || error.status === 401) {
      return;
    }
    await pingServer(api);
    const errorReplyCount = item.errorReplyCount + 1;
    const isPaused = isTransfer(item) && errorReplyCount >= MAX_ERROR_REPLY_COUNT;
    await itemStore.update(item.id, isPaused ? { errorReplyCount, status: 'paused' } : { errorReplyCount });
  }

  async function recordFailure(item, error) {
    if (error.isRefusal) {
      await itemStore.update(item.id, { status: 'refused', refusal: { code: error.code, fields: error.fields } });
    } else {
      await countErrorReply(item, error);
    }
  }

  async function attemptItem(item, signal) {
    try {
      await sendItem(item, signal);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      // If the failure cannot be recorded, the item is still waiting and is retried.
      await recordFailure(item, error).catch(() => {});
      if (!isClosed && itemStore.get(item.id)?.status === 'waiting') {
        scheduleRetry(item, error.retryAfterSeconds);
      }
    }
  }

  function startSend(item) {
    const controller = new AbortController();
    const completion = attemptItem(item, controller.signal).then(() => {
      activeSends.delete(item.id);
      progressStore.setState(({ [item.id]: _sentBytes, ...progress }) => progress, true);
      return sendPendingItems();
    });
    activeSends.set(item.id, { item, controller, completion });
    setProgress(item.id, getAcknowledgedBytes(item));
  }

  function canStart(item) {
    const hasConflict = [...activeSends.values()].some(
      (send) => isTransfer(send.item) === isTransfer(item) || send.item.recordKey === item.recordKey,
    );
    return !hasConflict && !retries.get(item.id)?.timer;
  }

  /** Resolves when nothing more can be sent for now. Never rejects. */
  async function sendPendingItems() {
    if (isClosed || !isOnline()) {
      return;
    }
    for (const item of selectSendableItems(getItems())) {
      if (canStart(item)) {
        startSend(item);
      }
    }
    await Promise.all([...activeSends.values()].map(({ completion }) => completion));
  }

  function clearRetries() {
    retries.forEach(({ timer }) => clearTimeout(timer));
    retries.clear();
  }

  return {
    progressStore,
    sendPendingItems,
    isSending: (itemId) => activeSends.has(itemId),
    abort: (itemId) => activeSends.get(itemId)?.controller.abort(),

    retryNow() {
      clearRetries();
      return sendPendingItems();
    },

    close() {
      isClosed = true;
      clearRetries();
      activeSends.forEach(({ controller }) => controller.abort());
    },
  };
}
