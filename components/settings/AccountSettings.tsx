import { useNavigation } from '@react-navigation/native';

import {
  CreditCardIcon,
  ExternalLinkIcon,
  KeyIcon,
  LogOutIcon,
  UserIcon,
} from '@/components/icons';
import { formatFullDate } from '@/components/sessions/sessionLabels';
import { ActionRow } from '@/components/ui/ActionRow';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { canStartSession } from '@/rules/entitlement';
import type { Account, Entitlement } from '@/types/account';
import type { AppNavigation } from '@/types/navigation';

function describeEntitlement({ status, until }: Entitlement): string {
  const period = until === null ? '' : ` until ${formatFullDate(until)}`;
  const descriptions = {
    none: 'Not subscribed',
    trial: `Free trial${period}`,
    active: `Active${period}`,
    expired: 'Ended. Your past sessions stay yours.',
  };
  return descriptions[status];
}

type AccountSettingsProps = { account: Account };

export function AccountSettings({ account: { email, entitlement } }: AccountSettingsProps) {
  const navigation = useNavigation<AppNavigation>();
  const { systemSettings } = useServices();
  const { state, actions } = useAppStore();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: state.getState().hasUnsyncedChanges
        ? 'Some changes are only on this phone so far. They’ll wait here until you sign in again.'
        : 'Your sessions and Fuzz will be here when you sign in again.',
      confirmTitle: 'Sign out',
      cancelTitle: 'Stay signed in',
    });
    if (isConfirmed) await actions.signOut();
  }

  const subscriptionAction = canStartSession(entitlement)
    ? {
        title: 'Manage subscription',
        trailingIcon: ExternalLinkIcon,
        onPress: systemSettings.openSubscriptionSettings,
      }
    : { title: 'Subscription', onPress: () => navigation.navigate('Paywall') };

  return (
    <RowGroup title="Account">
      <InfoRow icon={UserIcon} title="Signed in as" detail={email} />
      <ActionRow
        icon={CreditCardIcon}
        detail={describeEntitlement(entitlement)}
        {...subscriptionAction}
      />
      <ActionRow
        icon={KeyIcon}
        title="Passkeys"
        detail="Sign in without a code"
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ActionRow icon={LogOutIcon} title="Sign out" onPress={confirmSignOut} />
    </RowGroup>
  );
}
