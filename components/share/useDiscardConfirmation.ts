import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useConfirmation } from '@/context/ConfirmationContext';
import type { ShareOptions } from '@/types/share';

type ShareEdits = Pick<ShareOptions, 'caption' | 'stickers'>;

/** Asks before leaving discards unshared edits. The returned function marks them as shared. */
export function useDiscardConfirmation({ caption, stickers }: ShareEdits) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [sharedEdits, setSharedEdits] = useState<ShareEdits | null>(null);
  const hasEdits = caption !== '' || stickers.length > 0;
  const isShared = isEqual({ caption, stickers }, sharedEdits);

  // Unlike a `beforeRemove` listener, this hook also stops iOS's swipe back.
  usePreventRemove(hasEdits && !isShared, async ({ data }) => {
    // The caption's keyboard could cover the dialog's buttons.
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation({
      title: 'Leave without sharing?',
      message: 'Your caption and stickers won’t be kept. Your photos stay as they are.',
      confirmTitle: 'Leave',
      cancelTitle: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return function markEditsShared() {
    setSharedEdits({ caption, stickers });
  };
}
