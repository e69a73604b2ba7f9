import { useAction } from './useAction';
import { useUserScope } from './useAppContext';

/** Returns useAction's result for run(name, value), which stores a preference and then calls onSaved. */
export function useSavePreference(onSaved) {
  const { preferences } = useUserScope();
  return useAction(async (name, value) => {
    await preferences.set(name, value);
    onSaved?.();
  });
}
