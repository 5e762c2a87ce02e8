import { createContext, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { createCheerStore, type CheerState, type CheerStore } from '@/store/cheerStore';

import { useRequiredContext } from './useRequiredContext';

const CheerContext = createContext<CheerStore | null>(null);

export function CheerProvider({ children }: PropsWithChildren) {
  const [cheerStore] = useState(createCheerStore);
  return <CheerContext value={cheerStore}>{children}</CheerContext>;
}

export function useCheerStore(): CheerStore {
  return useRequiredContext(CheerContext, 'CheerContext');
}

export function useCheerState<Value>(selector: (state: CheerState) => Value): Value {
  return useStore(useCheerStore().state, selector);
}
