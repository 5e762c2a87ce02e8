import { HardDriveIcon } from '@/components/icons';
import { Notice } from '@/components/ui/Notice';
import { useStoreState } from '@/context/StoreContext';

export function StorageNotice() {
  const hasStorageError = useStoreState((state) => state.hasStorageError);
  if (!hasStorageError) return null;
  return (
    <Notice
      icon={HardDriveIcon}
      message="This phone’s storage looks full, so your latest changes aren’t saved on it yet. Free a little space and I’ll save them."
    />
  );
}
