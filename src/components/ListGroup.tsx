import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../theme/useTheme';
import {Card} from './Card';

/** A card of rows, with a hairline between each two. */
export function ListGroup({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  divided: {borderTopWidth: 1, borderTopColor: colors.cardBorder},
}));
