import { createStore } from 'zustand/vanilla';

import { buildChangeNotifications } from '../../lib/changeNotifications';
import { buildReminderPlan } from '../../lib/reminderPlan';
import { watchChanges } from './changeWatcher';
import { createScheduler } from './scheduler';

const CHANNELS = ['notices', 'statusChanges', 'expiry', 'prayers'];

/**
 * Raises the signed-in user's notifications, keeps their reminders scheduled, and removes both when the session ends.
 * tapStore holds { target }: the { name, params } of the screen that a tapped notification asks for, until it is opened.
 */
export function createNotifier({ device, sessionStore, settings, calendar, i18n, permission }) {
  const { notifications, appState, backgroundTask } = device;
  const tapStore = createStore(() => ({ target: null }));
  const t = i18n.t.bind(i18n);
  let applyPlan = createScheduler(notifications);
  let lastOperation = Promise.resolve();
  let isScheduleUpdateQueued = false;
  let subscriptions = [];
  let scopeSubscriptions = [];

  const getScope = () => sessionStore.getState().scope;
  const clearTarget = () => tapStore.setState({ target: null });
  const isPermitted = () => permission.store.getState().status === 'granted';

  // In order, so that nothing of a session is scheduled after its end has cleared the phone.
  function enqueueOperation(operation) {
    lastOperation = lastOperation
      .then(operation)
      .catch((error) => console.warn(`A notification operation failed: ${error.message}`));
  }

  function configureChannels() {
    const channelNames = CHANNELS.map((channel) => [channel, t(`notifications.channels.${channel}`)]);
    enqueueOperation(() => notifications.configure(Object.fromEntries(channelNames)));
  }

  function buildPlan({ accountStore, cache, preferences }) {
    const hasVoyage = accountStore.getState().user.featureFlags.includes('voyage');
    return buildReminderPlan({
      documents: (settings.store.getState().notifiesExpiry && cache.getData('documents')) || [],
      preferences: hasVoyage ? preferences.store.getState().values : {},
      phoneTimeZone: calendar.store.getState().timeZone,
      nowMs: Date.now(),
      t,
    });
  }

  function updateSchedule() {
    if (!isScheduleUpdateQueued) {
      isScheduleUpdateQueued = true;
      enqueueOperation(() => {
        isScheduleUpdateQueued = false;
        return getScope() && isPermitted() && applyPlan(buildPlan(getScope()));
      });
    }
  }

  function presentChanges(changes) {
    for (const notification of buildChangeNotifications({ changes, settings: settings.store.getState(), t })) {
      enqueueOperation(() => isPermitted() && notifications.present(notification));
    }
  }

  function detachScope() {
    scopeSubscriptions.forEach((unsubscribe) => unsubscribe());
    scopeSubscriptions = [];
  }

  function attachScope(scope) {
    scopeSubscriptions = [
      watchChanges(scope, presentChanges),
      scope.accountStore.subscribe(({ user }, previous) => user !== previous.user && updateSchedule()),
      scope.preferences.store.subscribe(updateSchedule),
      scope.cache.queryClient
        .getQueryCache()
        .subscribe(
          ({ action, query }) => query.queryKey[1] === 'documents' && action?.type === 'success' && updateSchedule(),
        ),
    ];
    updateSchedule();
    enqueueOperation(backgroundTask.register);
  }

  function handleSessionChange({ status, scope }, previous) {
    if (scope === previous.scope && status === previous.status) {
      return;
    }
    detachScope();
    if (scope) {
      attachScope(scope);
    } else if (status === 'signedOut') {
      clearTarget();
      isScheduleUpdateQueued = false;
      enqueueOperation(notifications.clearAll);
      enqueueOperation(backgroundTask.unregister);
    }
  }

  function handleTap(target) {
    if (sessionStore.getState().status !== 'signedOut') {
      tapStore.setState({ target });
    }
  }

  function handleLanguageChange() {
    configureChannels();
    updateSchedule();
  }

  return {
    tapStore,
    clearTarget,
    updateSchedule,
    /** Makes the next update submit every notification again: Android fixes an alarm's precision when it is set. */
    invalidateSchedule() {
      applyPlan = createScheduler(notifications);
    },
    /** Resolves when every operation requested so far has finished. Never rejects. */
    waitUntilIdle: () => lastOperation,

    /** Call before the session is restored. */
    start() {
      configureChannels();
      i18n.on('languageChanged', handleLanguageChange);
      subscriptions = [
        () => i18n.off('languageChanged', handleLanguageChange),
        sessionStore.subscribe(handleSessionChange),
        notifications.subscribeToTaps(handleTap),
        appState.subscribe((state) => state === 'active' && updateSchedule()),
        ...[settings, calendar, permission].map(({ store }) => store.subscribe(updateSchedule)),
      ];
    },

    stop() {
      detachScope();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return lastOperation;
    },
  };
}
