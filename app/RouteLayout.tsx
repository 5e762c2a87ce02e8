import type { RouteProp } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { SessionProvider } from '@/context/SessionContext';
import { StoreProvider } from '@/context/StoreContext';
import { ThemeProvider } from '@/context/ThemeContext';
import type { RouteParams } from '@/types/navigation';

import { DeletedSession } from './DeletedSession';
import { useScreenStore } from './useScreenStore';

const DARK_ROUTES: (keyof RouteParams)[] = ['Capture', 'AfterCapture', 'Celebration', 'Viewer'];

type RouteLayoutProps = PropsWithChildren<{ route: RouteProp<RouteParams> }>;

/** Provides a screen with its store, the session that its route names, and its theme. */
export function RouteLayout({ route: { name, params }, children }: RouteLayoutProps) {
  const store = useScreenStore();
  let content = children;
  if (params && 'sessionId' in params) {
    content = (
      <SessionProvider
        key={params.sessionId}
        sessionId={params.sessionId}
        deletedFallback={<DeletedSession />}
      >
        {content}
      </SessionProvider>
    );
  }
  if (DARK_ROUTES.includes(name)) content = <ThemeProvider scheme="dark">{content}</ThemeProvider>;
  return <StoreProvider value={store}>{content}</StoreProvider>;
}
