import type { RouteProp } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { SessionProvider } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import type { RouteParams } from '@/types/navigation';

import { DeletedSession } from './DeletedSession';

const DARK_ROUTES: (keyof RouteParams)[] = ['Capture', 'AfterCapture', 'Celebration', 'Viewer'];

type RouteLayoutProps = PropsWithChildren<{ route: RouteProp<RouteParams> }>;

/** Provides the session that a route names, and the dark theme to routes that always use it. */
export function RouteLayout({ route: { name, params }, children }: RouteLayoutProps) {
  const content =
    params && 'sessionId' in params ? (
      <SessionProvider
        key={params.sessionId}
        sessionId={params.sessionId}
        deletedFallback={<DeletedSession />}
      >
        {children}
      </SessionProvider>
    ) : (
      children
    );
  return DARK_ROUTES.includes(name) ? (
    <ThemeProvider scheme="dark">{content}</ThemeProvider>
  ) : (
    content
  );
}
