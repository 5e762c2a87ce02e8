import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import celebrationSound from '@/assets/sounds/celebration.wav';
import stepSound1 from '@/assets/sounds/step-1.wav';
import stepSound2 from '@/assets/sounds/step-2.wav';
import stepSound3 from '@/assets/sounds/step-3.wav';
import stepSound4 from '@/assets/sounds/step-4.wav';
import type { CheerFeedback, CheerKind } from '@/services/interfaces/cheerFeedback';

export const CHEER_SOUNDS: Record<CheerKind, number[]> = {
  step: [stepSound1, stepSound2, stepSound3, stepSound4],
  celebration: [celebrationSound],
};

async function createPlayers(): Promise<Record<CheerKind, AudioPlayer[]>> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  return {
    step: CHEER_SOUNDS.step.map((sound) => createAudioPlayer(sound)),
    celebration: CHEER_SOUNDS.celebration.map((sound) => createAudioPlayer(sound)),
  };
}

export function createCheerFeedback(): CheerFeedback {
  // Created on the first cheer, to keep audio setup out of app start.
  let playersPromise: ReturnType<typeof createPlayers> | undefined;
  let playCount = 0;

  return {
    async playSound(kind) {
      playersPromise ??= createPlayers();
      const players = (await playersPromise)[kind];
      const player = players[playCount % players.length];
      playCount += 1;
      await player?.seekTo(0);
      player?.play();
    },
    playHaptic(kind) {
      return kind === 'step'
        ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)
        : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    },
  };
}
