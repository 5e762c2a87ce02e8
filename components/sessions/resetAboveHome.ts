import type { AppNavigation } from '@/types/navigation';

/** Leaves only Home under the given screen, so that Back does not re-enter a finished flow. */
export function resetAboveHome(
  navigation: Pick<AppNavigation, 'getState' | 'reset'>,
  name: 'Checklist' | 'AfterCapture',
  sessionId: string,
) {
  // Reusing the key keeps Home mounted.
  const homeRoute = { name: 'Home', key: navigation.getState().routes[0]?.key } as const;
  navigation.reset({ index: 1, routes: [homeRoute, { name, params: { sessionId } }] });
}
