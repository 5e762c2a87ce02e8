import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/context/ThemeContext';
import type { Offer } from '@/services/interfaces/billing';

import { describeOffer } from './offerLabels';

type OfferOptionProps = { offer: Offer; selected: boolean; onSelect: () => void };

export function OfferOption({ offer, selected, onSelect }: OfferOptionProps) {
  const colors = useColors();
  const { title, price, comparison, trial } = describeOffer(offer);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onSelect}
      style={[styles.option, { borderColor: selected ? colors.action : colors.hairline }]}
    >
      <View
        style={[
          styles.radio,
          selected && styles.selectedRadio,
          { borderColor: selected ? colors.action : colors.outline },
        ]}
      />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="heading">{title}</AppText>
          {trial !== null && (
            <View style={[styles.trial, { backgroundColor: colors.quickSurface }]}>
              <AppText variant="label" color="quick">
                {trial}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="title">{price}</AppText>
        <AppText variant="caption">{comparison}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  radio: { width: 24, height: 24, borderWidth: 2, borderRadius: 12 },
  selectedRadio: { borderWidth: 7 },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  trial: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADII.chip },
});
