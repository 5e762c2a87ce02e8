import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Actions } from '@/store/actions';
import type { AppStore } from '@/store/createAppStore';
import type { StoreState } from '@/store/state';

import { useRequiredContext } from './useRequiredContext';

const StoreContext = createContext<AppStore | null>(null);

export const StoreProvider = StoreContext.Provider;

export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** Re-renders only when the selected value changes by shallow comparison. */
export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useAppStore().state, useShallow(selector));
}

export function useActions(): Actions {
  return useAppStore().actions;
}
