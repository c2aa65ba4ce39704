import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SPACING} from '../../../theme/tokens';

/** A list's row for an item that has no picture. */
export function ItemCard({
  menuButton,
  ...rowProps
}: ComponentProps<typeof ListRow> & {menuButton: ReactNode}): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow {...rowProps} trailing={null} />
      </View>
      {menuButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs},
  row: {flex: 1},
});
