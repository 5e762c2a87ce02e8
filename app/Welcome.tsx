import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeForm } from '@/components/signIn/CodeForm';
import { EmailForm } from '@/components/signIn/EmailForm';
import { PasskeySignIn } from '@/components/signIn/PasskeySignIn';
import { LogoTile } from '@/components/tuft/LogoTile';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { RADII } from '@/components/ui/theme';
import { useAppStore, useStoreState } from '@/context/StoreContext';

export function Welcome() {
  const { api } = useAppStore();
  const wasTokenRefused = useStoreState((state) => state.wasTokenRefused);
  const [email, setEmail] = useState('');
  const [requestId, setRequestId] = useState<string | null>(null);
  const [isResent, setIsResent] = useState(false);

  async function requestCode(address: string) {
    const response = await api.requestCode(address);
    setEmail(address);
    setIsResent(requestId !== null);
    setRequestId(response.requestId);
  }

  return (
    <Screen>
      <ScrollBody centered hasTextInput>
        <View style={styles.logo}>
          <LogoTile size={104} borderRadius={RADII.sheet} />
          <AppText variant="display" role="heading" style={styles.name}>
            Smidge
          </AppText>
          <AppText color="secondary" centered>
            One photo. A few tiny steps.
          </AppText>
        </View>
        {wasTokenRefused && (
          <Notice message="Please sign in again. Everything on this phone is still here." />
        )}
        {requestId === null ? (
          <>
            <EmailForm initialEmail={email} onSubmit={requestCode} />
            <PasskeySignIn />
          </>
        ) : (
          <CodeForm
            key={requestId}
            email={email}
            requestId={requestId}
            isResent={isResent}
            onResend={() => requestCode(email)}
            onChangeEmail={() => setRequestId(null)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', marginBottom: 16 },
  name: { marginTop: 12 },
});
