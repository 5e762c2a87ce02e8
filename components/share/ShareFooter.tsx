import { useState } from 'react';
import type { View } from 'react-native';

import { ShareIcon } from '@/components/icons';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { AppButton } from '@/components/ui/AppButton';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { ShareScene } from '@/types/share';

import { OffscreenScene, type OffscreenSceneProps } from './OffscreenScene';

/** `onShared` runs when the share sheet closes. expo-sharing does not report a cancellation. */
type ShareFooterProps = { scene: ShareScene; onShared: () => void };

/** Creates the image on demand and opens the share sheet. Nothing is uploaded. */
export function ShareFooter({ scene, onShared }: ShareFooterProps) {
  const { shareImageEncoder, fileSharing, crashReporter } = useServices();
  const { showToast } = useToast();
  const [offscreenProps, setOffscreenProps] = useState<OffscreenSceneProps | null>(null);

  async function encodeScene() {
    const view = await new Promise<View>((onReady, onError) =>
      setOffscreenProps({ scene, onReady, onError }),
    );
    return shareImageEncoder.encodeImage(scene, view);
  }

  const [shareImage, isSharing] = useAsyncAction(
    async () => {
      const bytes = await encodeScene().finally(() => setOffscreenProps(null));
      await fileSharing.shareFile({
        fileName: 'smidge-before-after.jpg',
        mimeType: 'image/jpeg',
        writeContent: async (writeChunk) => writeChunk(bytes),
      });
      onShared();
    },
    (error) => {
      crashReporter.reportError(error);
      showToast('I couldn’t make the picture. This phone’s storage may be full.');
    },
  );

  return (
    <>
      <ActionFooter>
        <AppButton
          title="Share this picture"
          icon={ShareIcon}
          loading={isSharing}
          onPress={shareImage}
        />
      </ActionFooter>
      {offscreenProps && <OffscreenScene {...offscreenProps} />}
    </>
  );
}
