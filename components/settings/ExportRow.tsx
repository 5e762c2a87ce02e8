import { DownloadIcon } from '@/components/icons';
import { ActionRow } from '@/components/ui/ActionRow';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useToast } from '@/context/ToastContext';
import { writeExportArchive } from '@/store/exportArchive';

export function ExportRow() {
  const { fileSharing, photoFiles } = useServices();
  const store = useAppStore();
  const { showToast } = useToast();

  const [exportData, isExporting] = useAsyncAction(
    async () => {
      if (store.state.getState().isInitialSyncPending) {
        return showToast(
          'Your sessions are still arriving on this phone. Try again once they’re here.',
        );
      }
      let missingPhotoCount = 0;
      await fileSharing.shareFile({
        fileName: 'smidge-export.zip',
        mimeType: 'application/zip',
        async writeContent(writeChunk) {
          missingPhotoCount = await writeExportArchive(store, photoFiles, writeChunk);
        },
      });
      if (missingPhotoCount > 0) {
        showToast(
          'Some photos aren’t on this phone yet. Export again when you’re online to include them.',
        );
      }
    },
    () => showToast('I couldn’t make the export. This phone’s storage may be full.'),
  );

  return (
    <ActionRow
      icon={DownloadIcon}
      title="Export my data"
      detail="Sessions and photos in one ZIP file"
      loading={isExporting}
      onPress={exportData}
    />
  );
}
