// What the detector planner says about each label.
import type { Label } from './labels';

export type ClutterEntry = {
  noun: string;
  /** A photo is a mess when the weights of its objects add up to 1. */
  weight: number;
  /** Overrides the default for labels that the detector often gets wrong. */
  minScore?: number;
  /** `{object}` becomes "two cups"; `{from}` and `{on}`, "from the desk" or "on the left". */
  template: string;
  /** Adds steps to wash and dry it. */
  isDish?: true;
  /** Omits the count and the colour. */
  isMassNoun?: true;
};

const DISH = {
  weight: 1,
  template: 'Carry {object} {from} to the kitchen sink',
  isDish: true,
} as const;
const PUT_AWAY = 'Put away {object} {from}';

export const CLUTTER_CATALOG: Partial<Record<Label, ClutterEntry>> = {
  bowl: { ...DISH, noun: 'bowl' },
  cup: { ...DISH, noun: 'cup' },
  cutlery: { ...DISH, noun: 'cutlery', isMassNoun: true, weight: 0.5 },
  glass: { ...DISH, noun: 'glass' },
  pan: { ...DISH, noun: 'pan' },
  plate: { ...DISH, noun: 'plate' },

  bag: { noun: 'bag', weight: 1, template: 'Move {object} {from} to a hook or cupboard' },
  ball: { noun: 'ball', weight: 0.5, minScore: 0.6, template: PUT_AWAY },
  banana: {
    noun: 'banana',
    weight: 0.5,
    template: 'Take {object} {from} to the fruit bowl or food bin',
  },
  basket: { noun: 'basket', weight: 0.5, template: 'Move {object} {from} to the nearest wall' },
  blanket: { noun: 'blanket', weight: 1, template: 'Fold {object} {on}' },
  book: { noun: 'book', weight: 0.5, minScore: 0.6, template: 'Move {object} {from} to a shelf' },
  bottle: { noun: 'bottle', weight: 0.4, template: PUT_AWAY },
  box: { noun: 'box', weight: 1, template: 'Move {object} {from} to the nearest wall' },
  bucket: { noun: 'bucket', weight: 1, template: 'Empty {object} {on} and put it away' },
  clothes: {
    noun: 'clothing',
    weight: 1,
    template: 'Put away up to three pieces of clothing {from}',
  },
  cushion: { noun: 'cushion', weight: 0, template: 'Plump {object} {on} with two shakes' },
  food: {
    noun: 'food',
    isMassNoun: true,
    weight: 1,
    minScore: 0.6,
    template: 'Move {object} {from} to the fridge or food bin',
  },
  fruit: {
    noun: 'fruit',
    isMassNoun: true,
    weight: 0,
    minScore: 0.6,
    template: 'Take {object} {from} to the fruit bowl or food bin',
  },
  keyboard: {
    noun: 'keyboard',
    weight: 1,
    minScore: 0.6,
    template: 'Move {object} {from} to a desk or shelf',
  },
  laptop: {
    noun: 'laptop',
    weight: 0.5,
    minScore: 0.6,
    template: 'Move {object} {from} to a desk or shelf',
  },
  papers: {
    noun: 'papers',
    weight: 1,
    template: 'Put up to ten papers {from} in one pile, without reading any',
  },
  phone: { noun: 'phone', weight: 0.5, template: 'Move {object} {from} to its charging spot' },
  plasticBag: { noun: 'plastic bag', weight: 1, template: 'Empty {object} {on} and put it away' },
  remote: { noun: 'remote', weight: 0.25, minScore: 0.6, template: PUT_AWAY },
  scissors: {
    noun: 'scissors',
    isMassNoun: true,
    weight: 0.5,
    template: 'Move {object} {from} to a drawer',
  },
  shoes: { noun: 'shoes', weight: 1, template: 'Put away one pair of shoes {from}' },
  suitcase: {
    noun: 'suitcase',
    weight: 1,
    minScore: 0.6,
    template: 'Move {object} {from} to a cupboard or corner',
  },
  toothbrush: { noun: 'toothbrush', weight: 0.25, template: 'Move {object} {from} to a holder' },
  towel: {
    noun: 'towel',
    weight: 0.5,
    template: 'Take {object} {from} to a rail or the laundry basket',
  },
  toy: { noun: 'soft toy', weight: 0.5, template: PUT_AWAY },
  umbrella: {
    noun: 'umbrella',
    weight: 0.5,
    minScore: 0.6,
    template: 'Take {object} {from} to the front door',
  },
  wrapper: {
    noun: 'packet',
    weight: 1,
    template: 'Take {object} {from} to a cupboard, or the bin if it’s empty',
  },
};

export type FixtureName = Label | 'counter';

/** Steps for things that stay where they are, most worthwhile first. */
export const FIXTURE_STEPS: { name: FixtureName; zone?: string; minutes: number; text: string }[] =
  [
    { name: 'bed', zone: 'Bed', minutes: 3, text: 'Pull the covers straight on the bed' },
    {
      name: 'toilet',
      zone: 'Toilet',
      minutes: 2,
      text: 'Wipe the toilet seat with a cleaning wipe',
    },
    {
      name: 'toilet',
      zone: 'Toilet',
      minutes: 3,
      text: 'Brush the inside of the toilet',
    },
    { name: 'sofa', zone: 'Sofa', minutes: 2, text: 'Smooth one seat of the sofa with your hands' },
    { name: 'keyboard', minutes: 2, text: 'Dust the keyboard with a dry cloth' },
    { name: 'sink', zone: 'Sink', minutes: 2, text: 'Wipe the rim of the sink with a damp cloth' },
    { name: 'laptop', minutes: 1, text: 'Dust the laptop with a dry cloth' },
    { name: 'screen', minutes: 2, text: 'Dust the screen with a dry cloth' },
    { name: 'microwave', minutes: 2, text: 'Wipe the microwave door with a damp cloth' },
    { name: 'fridge', minutes: 3, text: 'Wipe the fridge door with a damp cloth' },
    { name: 'counter', zone: 'Counter', minutes: 6, text: 'Wipe the clear part of the counter' },
    { name: 'desk', zone: 'Desk', minutes: 6, text: 'Wipe the clear part of the desk' },
    { name: 'table', zone: 'Table', minutes: 6, text: 'Wipe the clear part of the table' },
    { name: 'sink', zone: 'Sink', minutes: 8, text: 'Scrub the sink with a soapy sponge' },
    { name: 'oven', zone: 'Oven', minutes: 8, text: 'Wipe the oven door once it’s cool' },
    { name: 'toilet', zone: 'Floor', minutes: 10, text: 'Mop the floor around the toilet' },
    { name: 'bed', zone: 'Floor', minutes: 10, text: 'Sweep or hoover the floor beside the bed' },
    { name: 'desk', zone: 'Floor', minutes: 10, text: 'Sweep or hoover the floor under the desk' },
    { name: 'sofa', zone: 'Sofa', minutes: 16, text: 'Hoover the sofa, one seat at a time' },
  ];
