import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TuftFigure } from '@/components/tuft/TuftFigure';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useColors } from '@/context/ThemeContext';

type ErrorScreenProps = { onContinue: () => void };

/** Uses neither the navigator nor the store, because either may be what failed. */
export function ErrorScreen({ onContinue }: ErrorScreenProps) {
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <ScrollBody centered>
        <View style={styles.tuft}>
          <TuftFigure mood="searching" size={150} />
        </View>
        <AppText variant="title" role="heading" centered>
          Smidge tripped over something
        </AppText>
        <AppText color="secondary" centered>
          That was us, not you. Your steps and photos are still here.
        </AppText>
      </ScrollBody>
      <ActionFooter>
        <AppButton title="Carry on" onPress={onContinue} />
      </ActionFooter>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tuft: { alignItems: 'center' },
});
