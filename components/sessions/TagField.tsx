import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { TagIcon } from '@/components/icons';
import { TextField } from '@/components/ui/TextField';
import { MAX_TAG_LENGTH } from '@/types/limits';

type TagFieldProps = { onCommit: (text: string) => void };

/** Calls `onCommit` however editing ends, so a typed tag is never lost. */
export function TagField({ onCommit }: TagFieldProps) {
  const navigation = useNavigation();
  const [text, setText] = useState('');

  // A field that is unmounted while focused gets no blur event.
  useEffect(
    () => navigation.addListener('beforeRemove', () => onCommit(text)),
    [navigation, onCommit, text],
  );

  // Android's Back hides the keyboard and leaves the field focused.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = KeyboardEvents.addListener('keyboardDidHide', () => onCommit(text));
    return () => subscription.remove();
  }, [onCommit, text]);

  return (
    <TextField
      label="Name this place"
      icon={TagIcon}
      placeholder="Hallway"
      value={text}
      onChangeText={setText}
      onBlur={() => onCommit(text)}
      maxLength={MAX_TAG_LENGTH}
      returnKeyType="done"
      autoFocus
    />
  );
}
