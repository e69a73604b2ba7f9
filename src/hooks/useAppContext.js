import { createContext, useContext } from 'react';

export const AppContext = createContext(null);
export const UserScopeContext = createContext(null);

export function useAppContext() {
  return useContext(AppContext);
}

export function useDevice() {
  return useAppContext().device;
}

/** Available on every screen behind sign-in. */
export function useUserScope() {
  return useContext(UserScopeContext);
}
