import { Fragment } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { devSettings, SETTING_CHOICES } from '@/dev/devSettings';

const CONTROLS = [
  { name: 'library', label: 'The photo library gives', isBrowserOnly: true },
  { name: 'store', label: 'The app store', isBrowserOnly: false },
  { name: 'screenTime', label: 'Screen Time access', isBrowserOnly: true },
] as const;

export function StandInControls() {
  const settings = useStore(devSettings);
  const controls = CONTROLS.filter(({ isBrowserOnly }) => Platform.OS === 'web' || !isBrowserOnly);
  return controls.map(({ name, label }) => (
    <Fragment key={name}>
      <AppText variant="label">{label}</AppText>
      <ChoiceChips<string>
        label={label}
        titlesByValue={SETTING_CHOICES[name]}
        value={settings[name]}
        onChange={(value) => devSettings.setState({ [name]: value })}
      />
    </Fragment>
  ));
}
