import { MoonIcon } from '@/components/icons';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { CheerSettings } from '@/components/settings/CheerSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { FocusSettings } from '@/components/settings/FocusSettings';
import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useServices } from '@/context/ServicesContext';
import { useStoreState } from '@/context/StoreContext';

export function Settings() {
  const { focusMode } = useServices();
  const account = useStoreState((state) => state.account);
  return (
    <Screen header={<ScreenBar title="Settings" />}>
      <ScrollBody>
        <CheerSettings />
        {focusMode && <FocusSettings focusMode={focusMode} />}
        {account && <AccountSettings account={account} />}
        <DataSettings />
        <Footnote icon={MoonIcon} text="Smidge never sends reminders." />
      </ScrollBody>
    </Screen>
  );
}
