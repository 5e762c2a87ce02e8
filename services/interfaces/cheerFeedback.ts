export type CheerKind = 'step' | 'celebration';

export interface CheerFeedback {
  playSound(kind: CheerKind): Promise<void>;
  playHaptic(kind: CheerKind): Promise<void>;
}
