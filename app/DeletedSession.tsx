import { useNavigation } from '@react-navigation/native';

import { TuftMessage } from '@/components/tuft/TuftMessage';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { AppNavigation } from '@/types/navigation';

/** Replaces a session's screen if another device deletes the session while it is open. */
export function DeletedSession() {
  const navigation = useNavigation<AppNavigation>();
  const footer = (
    <ActionFooter>
      <AppButton title="Back to Home" onPress={navigation.popToTop} />
    </ActionFooter>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody centered>
        <TuftMessage
          mood="idle"
          title="This session was deleted"
          message="Any Fuzz it earned is still yours."
        />
      </ScrollBody>
    </Screen>
  );
}
