import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { BRAND_COLORS } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { devSettings } from '@/dev/devSettings';
import type { Services } from '@/services/interfaces/services';
import type { AppStore } from '@/store/createAppStore';

import { AccountControls } from './AccountControls';
import { StandInControls } from './StandInControls';
import { useSignInCode } from './useSignInCode';

export type DevPanelProps = { services: Services; store: AppStore; collapsible: boolean };

export function DevPanel({ services, store, collapsible }: DevPanelProps) {
  const account = useStore(store.state, (state) => state.account);
  const isShieldActive = useStore(devSettings, (settings) => settings.isShieldActive);
  const code = useSignInCode(services.apiUrl, account === null);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <View style={styles.bar}>
        <AppText variant="label" selectable testID="dev-status" style={styles.status}>
          {['Dev', code && `code ${code}`, isShieldActive && 'apps shielded']
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        {collapsible && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <AppText variant="label">Dev tools</AppText>
          </Touchable>
        )}
      </View>
      {(isExpanded || !collapsible) && (
        <ScrollView contentContainerStyle={styles.controls}>
          {account ? (
            <AccountControls services={services} store={store} account={account} />
          ) : (
            <AppText variant="caption">Sign in with any address. Its code appears above.</AppText>
          )}
          <StandInControls />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: initialWindowMetrics?.insets.top,
    backgroundColor: BRAND_COLORS.fuzz,
  },
  status: { flex: 1, paddingHorizontal: 12, paddingVertical: 6 },
  toggle: { paddingHorizontal: 12, paddingVertical: 6 },
  controls: { gap: 8, padding: 12, backgroundColor: BRAND_COLORS.white },
});
