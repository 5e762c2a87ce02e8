import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { useIsCalm } from '@/context/CalmContext';
import { CaptureChoicesProvider } from '@/context/CaptureChoicesContext';
import { CheerProvider } from '@/context/CheerContext';
import { useStoreState } from '@/context/StoreContext';
import { useColors } from '@/context/ThemeContext';
import type { RouteParams } from '@/types/navigation';

import { AfterCapture } from './AfterCapture';
import { Capture } from './Capture';
import { Celebration } from './Celebration';
import { Checklist } from './Checklist';
import { Compare } from './Compare';
import { FirstLaunchPromise } from './FirstLaunchPromise';
import { Gallery } from './Gallery';
import { Home } from './Home';
import { JustOne } from './JustOne';
import { Overwhelm } from './Overwhelm';
import { Passkeys } from './Passkeys';
import { Paused } from './Paused';
import { Paywall } from './Paywall';
import { Privacy } from './Privacy';
import { RouteLayout } from './RouteLayout';
import { Settings } from './Settings';
import { Share } from './Share';
import { StepEditor } from './StepEditor';
import { StepMenu } from './StepMenu';
import { Viewer } from './Viewer';
import { Welcome } from './Welcome';

const Stack = createNativeStackNavigator<RouteParams>();

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' } as const;

export function Navigator() {
  const colors = useColors();
  const isCalm = useIsCalm();
  const authStatus = useStoreState((state) => state.authStatus);
  const hasSeenPromise = useStoreState((state) => state.hasSeenPromise);
  if (authStatus === 'loading') return null;

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  const screenOptions = {
    headerShown: false,
    animation: isCalm ? 'fade' : 'default',
    // A swipe from anywhere would compete with the sliders and the divider.
    fullScreenGestureEnabled: false,
  } as const;

  // `getComponent` defers evaluating a screen's modules until it is first shown.
  return (
    <CaptureChoicesProvider key={authStatus}>
      <CheerProvider>
        <NavigationContainer
          theme={theme}
          documentTitle={{ enabled: false }}
          onReady={hideSplashScreen}
        >
          <Stack.Navigator
            screenOptions={screenOptions}
            screenLayout={({ route, children }) => (
              <RouteLayout route={route}>{children}</RouteLayout>
            )}
          >
            {authStatus === 'signed_in' ? (
              <>
                <Stack.Screen name="Home" getComponent={() => Home} />
                <Stack.Screen name="Paywall" getComponent={() => Paywall} />
                <Stack.Screen name="Capture" getComponent={() => Capture} />
                <Stack.Screen name="Overwhelm" getComponent={() => Overwhelm} />
                <Stack.Screen name="Checklist" getComponent={() => Checklist} />
                <Stack.Screen name="JustOne" getComponent={() => JustOne} />
                <Stack.Screen name="Paused" getComponent={() => Paused} />
                <Stack.Screen name="Celebration" getComponent={() => Celebration} />
                <Stack.Screen name="AfterCapture" getComponent={() => AfterCapture} />
                <Stack.Screen name="Compare" getComponent={() => Compare} />
                <Stack.Screen name="Viewer" getComponent={() => Viewer} />
                <Stack.Screen name="Share" getComponent={() => Share} />
                <Stack.Screen name="Gallery" getComponent={() => Gallery} />
                <Stack.Screen name="Settings" getComponent={() => Settings} />
                <Stack.Screen name="Passkeys" getComponent={() => Passkeys} />
                <Stack.Screen name="Privacy" getComponent={() => Privacy} />
                <Stack.Group screenOptions={SHEET_OPTIONS}>
                  <Stack.Screen name="StepMenu" getComponent={() => StepMenu} />
                  <Stack.Screen name="StepEditor" getComponent={() => StepEditor} />
                </Stack.Group>
              </>
            ) : (
              <>
                {!hasSeenPromise && (
                  <Stack.Screen name="Promise" getComponent={() => FirstLaunchPromise} />
                )}
                <Stack.Screen name="Welcome" getComponent={() => Welcome} />
              </>
            )}
          </Stack.Navigator>
        </NavigationContainer>
      </CheerProvider>
    </CaptureChoicesProvider>
  );
}
