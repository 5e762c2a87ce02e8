import { Asset } from 'expo-asset';

import messyRoom from './messy-room.jpg';
import tidyRoom from './tidy-room.jpg';

export function getRoomUri(state: 'messy' | 'tidy'): string {
  return Asset.fromModule(state === 'messy' ? messyRoom : tidyRoom).uri;
}

export async function loadRoomPhoto(state: 'messy' | 'tidy'): Promise<ArrayBuffer> {
  return (await fetch(getRoomUri(state))).arrayBuffer();
}
