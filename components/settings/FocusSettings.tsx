import { useState } from 'react';

import { MoonIcon, SmartphoneIcon } from '@/components/icons';
import { ActionRow } from '@/components/ui/ActionRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useActions, useStoreState } from '@/context/StoreContext';
import type { FocusMode } from '@/services/interfaces/focusMode';

import { FOCUS_REFUSED_MESSAGE } from './focusMessages';

type FocusSettingsProps = { focusMode: FocusMode };

export function FocusSettings({ focusMode }: FocusSettingsProps) {
  const isEnabled = useStoreState((state) => state.settings.focusModeEnabled);
  const { updateSetting } = useActions();
  const [explanation, setExplanation] = useState<string | null>(null);

  const [chooseApps] = useAsyncAction(
    async () => {
      const isAuthorized = await focusMode.requestAuthorization();
      const appCount = isAuthorized ? await focusMode.selectApps() : 0;
      updateSetting('focusModeEnabled', appCount > 0);
      if (!isAuthorized) setExplanation(FOCUS_REFUSED_MESSAGE);
      else
        setExplanation(appCount > 0 ? null : 'No apps were chosen, so focus mode is staying off.');
    },
    () => setExplanation('Screen Time isn’t available on this phone right now.'),
  );

  return (
    <>
      <RowGroup title="Focus">
        <SwitchRow
          icon={MoonIcon}
          title="Offer focus mode"
          detail="Adds a switch to your lists that quiets the apps you choose. You can always turn it off."
          value={isEnabled}
          onChange={(isOn) => (isOn ? chooseApps() : updateSetting('focusModeEnabled', false))}
        />
        {isEnabled && (
          <ActionRow icon={SmartphoneIcon} title="Choose apps to quiet" onPress={chooseApps} />
        )}
      </RowGroup>
      {explanation !== null && <Notice message={explanation} />}
    </>
  );
}
