import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { SourcePhoto } from './session';

type SessionParams = { sessionId: string };

export type RouteParams = {
  Promise: undefined;
  Welcome: undefined;
  Home: undefined;
  Paywall: { next: 'Capture' } | undefined;
  /** With a `sessionId`, the photo replaces that session's before photo. */
  Capture: SessionParams | undefined;
  Overwhelm: SourcePhoto;
  Checklist: SessionParams;
  JustOne: SessionParams;
  StepMenu: SessionParams & { stepId: string };
  /** Without a `stepId` it adds a step. `splitFailure` says why "Too hard" led here. */
  StepEditor: SessionParams & { stepId?: string; splitFailure?: 'too_deep' | 'offline' | 'failed' };
  Paused: SessionParams;
  Celebration: SessionParams;
  AfterCapture: SessionParams;
  Compare: SessionParams;
  Viewer: SessionParams;
  Share: SessionParams;
  Gallery: undefined;
  Settings: undefined;
  Passkeys: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;
