export const ACCESSORIES = [
  { level: 2, id: 'bowTie', slot: 'neck', name: 'a bow tie' },
  { level: 3, id: 'daisy', slot: 'ear', name: 'a daisy' },
  { level: 4, id: 'duster', slot: 'hand', name: 'a feather duster' },
  { level: 5, id: 'scarf', slot: 'neck', name: 'a cosy scarf' },
  { level: 6, id: 'boots', slot: 'feet', name: 'yellow boots' },
  { level: 7, id: 'partyHat', slot: 'head', name: 'a party hat' },
  { level: 8, id: 'glasses', slot: 'face', name: 'round glasses' },
  { level: 9, id: 'cape', slot: 'back', name: 'a cape' },
  { level: 10, id: 'crown', slot: 'head', name: 'a tiny crown' },
] as const;

export type Accessory = (typeof ACCESSORIES)[number];

/** Tuft wears the newest unlocked accessory of each slot. */
export function findWornAccessory(level: number, slot: Accessory['slot']): Accessory | undefined {
  return ACCESSORIES.findLast((accessory) => accessory.slot === slot && accessory.level <= level);
}

export function findUnlockedAccessory(level: number): Accessory | undefined {
  return ACCESSORIES.find((accessory) => accessory.level === level);
}
