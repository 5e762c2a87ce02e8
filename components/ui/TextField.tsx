import { Input } from '@rneui/themed';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import type { IconComponent } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

type TextFieldProps = TextInputProps & { label: string; icon: IconComponent; error?: string };

export function TextField({ label, icon: Icon, error, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  return (
    <View>
      <AppText variant="label" aria-hidden style={styles.label}>
        {label}
      </AppText>
      <Input
        aria-label={label}
        leftIcon={<Icon size={20} color={colors.secondary} />}
        // Arrays, because an undefined style replaces the theme's instead of merging with it.
        inputStyle={[inputProps.multiline && styles.multilineInput]}
        leftIconContainerStyle={[inputProps.multiline && styles.multilineIcon]}
        {...inputProps}
      />
      <LiveRegion message={error}>
        {error !== undefined && (
          <AppText variant="label" color="deep" style={styles.error}>
            {error}
          </AppText>
        )}
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
  multilineInput: { minHeight: 116, textAlignVertical: 'top' },
  multilineIcon: { alignSelf: 'flex-start' },
  error: { marginTop: 6 },
});
