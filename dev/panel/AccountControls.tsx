import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { loadRoomPhoto } from '@/dev/samples/drawnRooms';
import { createSampleHistory, uploadSamples } from '@/dev/samples/uploadSamples';
import type { Services } from '@/services/interfaces/services';
import type { AppStore } from '@/store/createAppStore';
import type { Account, Entitlement } from '@/types/account';

const ENTITLEMENT_TITLES = { none: 'None', trial: 'Trial', active: 'Active', expired: 'Expired' };

type AccountControlsProps = { services: Services; store: AppStore; account: Account };

export function AccountControls({
  services: { apiUrl, tokenStore },
  store,
  account,
}: AccountControlsProps) {
  async function setEntitlement(status: Entitlement['status']) {
    await axios.put(`${apiUrl}/dev/entitlement`, { email: account.email, status });
    await store.actions.syncNow();
  }

  const [addSamples, isAdding] = useAsyncAction(async (count: number) => {
    const token = await tokenStore.readToken();
    const photos = { before: await loadRoomPhoto('messy'), after: await loadRoomPhoto('tidy') };
    await uploadSamples(createSampleHistory(count), {
      apiUrl,
      token,
      photos,
      createUuid: randomUUID,
    });
    await store.actions.syncNow();
  }, console.error);

  return (
    <>
      <AppText variant="label">Entitlement</AppText>
      <ChoiceChips
        label="Entitlement"
        titlesByValue={ENTITLEMENT_TITLES}
        value={account.entitlement.status}
        onChange={setEntitlement}
      />
      <AppText variant="label">Sample sessions</AppText>
      <ButtonRow>
        <AppButton
          title="Add 12"
          variant="quiet"
          loading={isAdding}
          onPress={() => addSamples(12)}
        />
        <AppButton
          title="Add 1,000"
          variant="quiet"
          loading={isAdding}
          onPress={() => addSamples(1000)}
        />
      </ButtonRow>
    </>
  );
}
