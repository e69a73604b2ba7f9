import { createShipTime, shouldOfferClearing } from '../lib/shipTime';
import { usePreference } from './useFileStore';
import { useResource } from './useResource';
import { useSavePreference } from './useSavePreference';
import { useFlag } from './useUser';

/** offsetMinutes is null while ship's time is not set. onSaved is called after it is set or cleared. */
export function useShipTime(onSaved) {
  const [shipTime] = usePreference('shipTime', null);
  const { data: assignments } = useResource('assignments');
  const hasJoiningFlag = useFlag('joining');
  const { run, error } = useSavePreference(onSaved);

  return {
    offsetMinutes: shipTime?.offsetMinutes ?? null,
    isClearingOffered: shouldOfferClearing({ shipTime, assignments, hasJoiningFlag }),
    error,
    setOffset: (offsetMinutes) => run('shipTime', createShipTime(offsetMinutes, assignments)),
    clearOffset: () => run('shipTime', null),
  };
}
