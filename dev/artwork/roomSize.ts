export const ROOM_SIZE = { width: 900, height: 1200 };
