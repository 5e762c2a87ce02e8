import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageIcon, SettingsIcon } from '@/components/icons';
import { TuftMessage } from '@/components/tuft/TuftMessage';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useServices } from '@/context/ServicesContext';

const DENIED_TEXT = {
  title: 'Camera access is off',
  message:
    'I only use it to see the spot you’re working on. You can allow it in settings, or choose a photo you already have.',
};

const FAILED_TEXT = {
  title: 'The camera didn’t start',
  message: 'Another app may be using it. A photo from your library works just as well.',
};

/** `children` appear above the explanation. */
type CameraUnavailableProps = PropsWithChildren<{
  title: string;
  isDenied: boolean;
  isPicking: boolean;
  onPick: () => void;
}>;

export function CameraUnavailable({
  title,
  isDenied,
  isPicking,
  onPick,
  children,
}: CameraUnavailableProps) {
  const { systemSettings } = useServices();
  const footer = (
    <ActionFooter>
      <AppButton
        title="Choose from library"
        icon={ImageIcon}
        loading={isPicking}
        onPress={onPick}
      />
      {isDenied && (
        <AppButton
          title="Open settings"
          variant="quiet"
          icon={SettingsIcon}
          onPress={systemSettings.openAppSettings}
        />
      )}
    </ActionFooter>
  );
  return (
    <Screen header={<ScreenBar title={title} />} footer={footer}>
      <ScrollBody>
        {children}
        <View style={styles.explanation}>
          <TuftMessage mood="idle" tuftSize={120} {...(isDenied ? DENIED_TEXT : FAILED_TEXT)} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, justifyContent: 'center' },
});
