import { useNavigation } from '@react-navigation/native';

import { ShieldIcon, TrashIcon, UserRemoveIcon } from '@/components/icons';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useActions } from '@/context/StoreContext';
import type { AppNavigation } from '@/types/navigation';

import { DeletionRow } from './DeletionRow';
import { ExportRow } from './ExportRow';

const DELETE_DATA_CONFIRMATION = {
  title: 'Delete all your data?',
  message:
    'Every session, photo and all your Fuzz are removed from your account and your phones, for good. Your account and subscription stay.',
  confirmTitle: 'Delete all data',
  cancelTitle: 'Keep my data',
};

const DELETE_ACCOUNT_CONFIRMATION = {
  title: 'Delete your account?',
  message:
    'Your account, sessions and photos are removed for good. This doesn’t stop a subscription: cancel that separately in your app store.',
  confirmTitle: 'Delete account',
  cancelTitle: 'Keep my account',
};

export function DataSettings() {
  const navigation = useNavigation<AppNavigation>();
  const { deleteAllData, deleteAccount } = useActions();
  return (
    <RowGroup title="Your data">
      <ActionRow
        icon={ShieldIcon}
        title="Where your photos go"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ExportRow />
      <DeletionRow
        icon={TrashIcon}
        confirmation={DELETE_DATA_CONFIRMATION}
        successMessage="All your data is deleted."
        onDelete={deleteAllData}
      />
      <DeletionRow
        icon={UserRemoveIcon}
        confirmation={DELETE_ACCOUNT_CONFIRMATION}
        successMessage="Your account is deleted."
        onDelete={deleteAccount}
      />
    </RowGroup>
  );
}
