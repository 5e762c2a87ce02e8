import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { findWornAccessory, type Accessory } from '@/rules/accessories';

import { TUFT_COLORS } from './artwork';

const { amber, blue, darkGreen, green, pink, sky, violet, white, yellow, limb } = TUFT_COLORS;

const ACCESSORY_SHAPES: Record<Accessory['id'], ReactNode> = {
  bowTie: (
    <>
      <Path
        d="M100 168l-17-9v18zM100 168l17-9v18z"
        fill={pink}
        stroke={pink}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={100} cy={168} r={5} fill={yellow} />
    </>
  ),
  daisy: (
    <>
      {[0, 60, 120].map((angle) => (
        <Ellipse
          key={angle}
          cx={136}
          cy={84}
          rx={15}
          ry={5.5}
          fill={white}
          stroke={limb}
          transform={`rotate(${angle} 136 84)`}
        />
      ))}
      <Circle cx={136} cy={84} r={6.5} fill={yellow} />
    </>
  ),
  duster: (
    <>
      <Path d="M56 166L28 152" stroke={amber} strokeWidth={5} strokeLinecap="round" />
      <Ellipse cx={27} cy={140} rx={6} ry={13} fill={sky} transform="rotate(-18 27 140)" />
      <Ellipse cx={18} cy={156} rx={6} ry={13} fill={yellow} transform="rotate(-102 18 156)" />
      <Ellipse cx={18} cy={146} rx={6.5} ry={15} fill={pink} transform="rotate(-62 18 146)" />
    </>
  ),
  scarf: (
    <>
      <Path d="M126 164l8 20" stroke={darkGreen} strokeWidth={13} strokeLinecap="round" />
      <Path
        d="M57 155q43 22 86 0"
        fill="none"
        stroke={green}
        strokeWidth={13}
        strokeLinecap="round"
      />
      <Path
        d="M76 158l-2 9M100 161v10M124 158l2 9"
        stroke={white}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  ),
  boots: (
    <>
      <Path d="M92 166v22H57q-2-13 13-14v-8zM108 166v22h35q2-13-13-14v-8z" fill={yellow} />
      <Path d="M58 189h33M109 189h33" stroke={amber} strokeWidth={4} strokeLinecap="round" />
    </>
  ),
  partyHat: (
    <>
      <Path d="M100 38l18 42q-18 8-36 0z" fill={blue} />
      <Path
        d="M93 57q7 4 14 0M87 70q13 6 26 0"
        fill="none"
        stroke={yellow}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={100} cy={37} r={6} fill={pink} />
    </>
  ),
  glasses: (
    <G fill="none" stroke={violet} strokeWidth={3.5} strokeLinecap="round">
      <Circle cx={79} cy={118} r={15} />
      <Circle cx={121} cy={118} r={15} />
      <Path d="M94 116q6-5 12 0M64 116l-10-4M136 116l10-4" />
    </G>
  ),
  cape: <Path d="M52 112Q26 150 20 182q20 6 40 0q40 8 80 0q20 6 40 0q-6-32-32-70z" fill={violet} />,
  crown: (
    <>
      <Path
        d="M83 81l-4-24 12 10 9-17 9 17 12-10-4 24z"
        fill={yellow}
        stroke={amber}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={100} cy={73} r={3.5} fill={pink} />
    </>
  ),
};

type TuftAccessoryProps = { level: number; slot: Accessory['slot'] };

export function TuftAccessory({ level, slot }: TuftAccessoryProps) {
  const accessory = findWornAccessory(level, slot);
  return accessory ? ACCESSORY_SHAPES[accessory.id] : null;
}
