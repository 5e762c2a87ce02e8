import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LockIcon, TypeIcon } from '@/components/icons';
import { formatFullDate, formatSessionTitle } from '@/components/sessions/sessionLabels';
import { AspectFit } from '@/components/ui/AspectFit';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { RADII } from '@/components/ui/theme';
import { useSession } from '@/context/SessionContext';
import { getAspectRatio } from '@/rules/geometry';
import { getShareFrames, MAX_CAPTION_LENGTH } from '@/rules/shareLayout';
import { normalizeText } from '@/rules/text';
import type { PhotoKind } from '@/types/records';
import type { ShareLayout } from '@/types/share';

import { buildShareScene } from './buildShareScene';
import { SceneView } from './SceneView';
import { ShareFooter } from './ShareFooter';
import { StickerControls } from './StickerControls';
import { StickerLayer } from './StickerLayer';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useStickers } from './useStickers';

const LAYOUT_TITLES: Record<ShareLayout, string> = {
  sideBySide: 'Side by side',
  stacked: 'Stacked',
  story: 'Story',
};

type ShareEditorProps = { uris: Record<PhotoKind, string> };

export function ShareEditor({ uris }: ShareEditorProps) {
  const session = useSession();
  const editor = useStickers();
  const { height } = useWindowDimensions();
  const photoAspectRatio = getAspectRatio(session.beforePhoto);
  const [layout, setLayout] = useState<ShareLayout>(
    photoAspectRatio > 1 ? 'stacked' : 'sideBySide',
  );
  const [typedCaption, setTypedCaption] = useState('');
  const [showsTags, setShowsTags] = useState(false);
  const [showsDate, setShowsDate] = useState(false);

  const details = [
    showsTags && formatSessionTitle(session),
    showsDate && formatFullDate(session.createdAt),
  ];
  const options = {
    layout,
    caption: normalizeText(typedCaption, MAX_CAPTION_LENGTH),
    details: details.filter(Boolean).join(' · '),
    stickers: editor.stickers,
  };
  const frames = getShareFrames(photoAspectRatio, options);
  const scene = buildShareScene(frames, uris, options);
  const markEditsShared = useDiscardConfirmation(options);

  return (
    <Screen
      header={<ScreenBar title="Share" />}
      footer={<ShareFooter scene={scene} onShared={markEditsShared} />}
    >
      <ScrollBody hasTextInput>
        <ChoiceChips
          label="Layout"
          titlesByValue={LAYOUT_TITLES}
          value={layout}
          onChange={setLayout}
        />
        <AspectFit aspectRatio={getAspectRatio(scene)} maxHeight={height * 0.56}>
          {({ width }) => (
            <View style={styles.preview}>
              <SceneView scene={scene} scale={width / scene.width} />
              <StickerLayer
                kind="before"
                frame={frames.before}
                scale={width / scene.width}
                editor={editor}
              />
              <StickerLayer
                kind="after"
                frame={frames.after}
                scale={width / scene.width}
                editor={editor}
              />
            </View>
          )}
        </AspectFit>
        <StickerControls editor={editor} />
        <TextField
          label="Caption (optional)"
          icon={TypeIcon}
          value={typedCaption}
          onChangeText={setTypedCaption}
          maxLength={MAX_CAPTION_LENGTH}
          returnKeyType="done"
        />
        <RowGroup>
          {session.tags.length > 0 && (
            <SwitchRow title="Show tags" value={showsTags} onChange={setShowsTags} />
          )}
          <SwitchRow title="Show the date" value={showsDate} onChange={setShowsDate} />
        </RowGroup>
        <Footnote icon={LockIcon} text="Made on this phone, with no location inside." />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADII.card, overflow: 'hidden' },
});
