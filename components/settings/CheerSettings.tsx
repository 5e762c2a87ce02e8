import { LeafIcon, VibrateIcon, VolumeIcon } from '@/components/icons';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActions, useStoreState } from '@/context/StoreContext';

const SWITCHES = [
  { name: 'soundOn', icon: VolumeIcon, title: 'Tuft’s sounds' },
  { name: 'hapticsOn', icon: VibrateIcon, title: 'Haptics' },
  {
    name: 'calmCelebrations',
    icon: LeafIcon,
    title: 'Calm celebrations',
    detail: 'The same cheer, with nothing flying',
  },
] as const;

export function CheerSettings() {
  const settings = useStoreState((state) => state.settings);
  const { updateSetting } = useActions();
  return (
    <RowGroup title="Cheers">
      {SWITCHES.map(({ name, ...content }) => (
        <SwitchRow
          key={name}
          {...content}
          value={settings[name]}
          onChange={(value) => updateSetting(name, value)}
        />
      ))}
    </RowGroup>
  );
}
