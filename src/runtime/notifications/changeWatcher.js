import { CHANGE_DETECTORS } from '../../lib/changeDetection';
import { WRITES } from '../../offline/writes';
import { isResourcePermitted } from '../../query/resources';

/**
 * Calls onChanges with what the office changed, by comparing each fetched copy of a resource with the one before it,
 * which at launch is the copy on disk. A first copy has nothing to be compared with. Returns the unsubscribe function.
 */
export function watchChanges({ cache, accountStore, outbox }, onChanges) {
  const baselines = Object.fromEntries(Object.keys(CHANGE_DETECTORS).map((name) => [name, cache.getData(name)]));

  function compareWithBaseline(name, data) {
    if (baselines[name]) {
      onChanges(CHANGE_DETECTORS[name](baselines[name], data));
    }
  }

  // Only a profile write can look like a decision: it can withdraw the pending change, and a fetch can beat its reply.
  const hasUnsentProfileWrite = () =>
    outbox.getItems().some(({ type, status }) => status !== 'refused' && WRITES[type]?.resource === 'profile');

  function handleCacheEvent({ type, action, query }) {
    const [kind, name] = query.queryKey;
    if (kind !== 'resource' || !(name in baselines)) {
      return;
    }
    if (type === 'removed') {
      baselines[name] = undefined;
    } else if (type === 'updated' && action.type === 'success') {
      // A manual update is the reply to one of the user's writes, or an older page.
      if (!action.manual && !(name === 'profile' && hasUnsentProfileWrite())) {
        compareWithBaseline(name, query.state.data.data);
      }
      baselines[name] = query.state.data.data;
    }
  }

  // The flag for assignments comes with the first one and goes with the last, so both are changes to an empty list.
  function handleAccountChange({ user }, { user: previousUser }) {
    const isPermitted = isResourcePermitted('assignments', user.featureFlags);
    if (isPermitted !== isResourcePermitted('assignments', previousUser.featureFlags)) {
      compareWithBaseline('assignments', []);
      baselines.assignments = isPermitted ? [] : undefined;
    }
  }

  const subscriptions = [
    cache.queryClient.getQueryCache().subscribe(handleCacheEvent),
    accountStore.subscribe(handleAccountChange),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
