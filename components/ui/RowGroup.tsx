import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { FlatCard } from './FlatCard';

type RowGroupProps = PropsWithChildren<{ title?: string }>;

export function RowGroup({ title, children }: RowGroupProps) {
  const colors = useColors();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {title !== undefined && (
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <FlatCard>
        {rows.map((row, index) => (
          <View key={row.key} style={[index > 0 && styles.ruled, { borderColor: colors.hairline }]}>
            {row}
          </View>
        ))}
      </FlatCard>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 4, marginBottom: 8 },
  ruled: { borderTopWidth: 1 },
});
