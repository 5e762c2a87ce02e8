// The vocabulary of the detector planner, as groups of each model's output classes.

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Zero-based COCO category ids. */
export const COCO_CLASSES_BY_LABEL = {
  person: [0],
  animal: createRange(15, 24),
  // Vehicles other than bicycles, and street furniture.
  outdoors: createRange(2, 13),
  // Backpack and handbag.
  bag: [26, 30],
  umbrella: [27],
  suitcase: [32],
  ball: [36],
  bottle: [43],
  glass: [45],
  cup: [46],
  cutlery: [47, 48, 49],
  bowl: [50],
  banana: [51],
  // Apple and orange.
  fruit: [52, 54],
  // Sandwich, hot dog, pizza, doughnut and cake.
  food: [53, 57, 58, 59, 60],
  chair: [61],
  sofa: [62],
  bed: [64],
  table: [66],
  toilet: [69],
  screen: [71],
  laptop: [72],
  mouse: [73],
  remote: [74],
  keyboard: [75],
  phone: [76],
  microwave: [77],
  oven: [78],
  sink: [80],
  fridge: [81],
  book: [83],
  // Potted plant, clock and vase. They get no step, but they outvote wrong labels such as "cup".
  ornament: [63, 84, 85],
  scissors: [86],
  toy: [87],
  toothbrush: [89],
};

/** Zero-based ImageNet-1k class indices, for objects that COCO lacks. */
export const IMAGENET_CLASSES_BY_LABEL = {
  // Hamper and shopping basket.
  basket: [588, 790],
  // Quilt and sleeping bag.
  blanket: [750, 797],
  // Bookcase, bookshop and library.
  bookcase: [453, 454, 624],
  box: [478],
  bucket: [463],
  // Garments such as cardigan, jeans, T-shirt, pyjamas, sock and sweatshirt.
  clothes: [
    399, 474, 501, 568, 578, 608, 610, 614, 617, 655, 689, 697, 735, 775, 806, 824, 834, 841, 842,
    869,
  ],
  cushion: [721],
  // Desk and desktop computer.
  desk: [526, 527],
  // Cauldron, casserole, frying pan and wok.
  pan: [469, 544, 567, 909],
  // Binder, envelope and menu.
  papers: [446, 549, 922],
  plasticBag: [728],
  plate: [923],
  // Clog, boot, loafer, trainer and sandal.
  shoes: [502, 514, 630, 770, 774],
  towel: [434],
  // Packet.
  wrapper: [692],
};

export type Label = keyof typeof COCO_CLASSES_BY_LABEL | keyof typeof IMAGENET_CLASSES_BY_LABEL;

/** The classifier reports a whole crop, so its objects have no outline, count or colour. */
export function hasExactBox(label: Label): boolean {
  return label in COCO_CLASSES_BY_LABEL;
}
