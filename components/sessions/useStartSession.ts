import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '@/context/StoreContext';
import { canStartSession } from '@/rules/entitlement';
import type { AppNavigation } from '@/types/navigation';

export function useStartSession() {
  const navigation = useNavigation<AppNavigation>();
  const { state } = useAppStore();

  return function startSession() {
    const { account } = state.getState();
    if (account && canStartSession(account.entitlement)) navigation.navigate('Capture');
    else navigation.navigate('Paywall', { next: 'Capture' });
  };
}
