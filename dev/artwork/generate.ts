import { writeIcons, writeRooms } from './images';
import { writeSounds } from './sounds';

void Promise.all([writeIcons(), writeRooms(), writeSounds()]);
