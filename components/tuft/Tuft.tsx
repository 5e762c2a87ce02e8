import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';

import { useIsCalm } from '@/context/CalmContext';
import { useStoreState } from '@/context/StoreContext';
import { getLevel } from '@/rules/fuzz';

import { getCheerMood, type TuftMood } from './moods';
import { TuftFigure } from './TuftFigure';

const TAP_RESPONSE_MS = 1400;

type TuftProps = { mood: TuftMood; size: number };

/** The mascot, wearing what the user has unlocked. A tap makes it cheer. */
export function Tuft({ mood, size }: TuftProps) {
  const level = useStoreState((state) => getLevel(state.fuzz));
  const isCalm = useIsCalm();
  const [tapCount, setTapCount] = useState(0);

  useEffect(() => {
    if (tapCount === 0) return;
    const timeout = setTimeout(() => setTapCount(0), TAP_RESPONSE_MS);
    return () => clearTimeout(timeout);
  }, [tapCount]);

  const currentMood = tapCount > 0 ? getCheerMood(tapCount) : mood;
  return (
    <Pressable
      role="button"
      aria-label="Say hello to Tuft"
      onPress={() => setTapCount(tapCount + 1)}
    >
      <TuftFigure mood={currentMood} size={size} level={level} animated={!isCalm} />
    </Pressable>
  );
}
