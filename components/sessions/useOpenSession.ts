import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '@/types/navigation';
import type { SessionSummary } from '@/types/session';

export function useOpenSession() {
  const navigation = useNavigation<AppNavigation>();

  return function openSession({ id, status }: SessionSummary) {
    navigation.navigate(status === 'completed' ? 'Compare' : 'Checklist', { sessionId: id });
  };
}
