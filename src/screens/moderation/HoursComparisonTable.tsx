import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import type {PendingHours} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {compareHours} from '../../features/corrections/hoursComparison';
import {RADII, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';
import {DetailRow} from './DetailRow';

const UNCHANGED_TEXT = {variant: 'secondary', color: 'neutral'} as const;
const CHANGED_TEXT = {variant: 'secondaryStrong', color: 'text'} as const;

/** Limits the text size to the largest at which three columns fit. */
function TableCell(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText maxFontSizeMultiplier={1.4} {...props} />;
}

export function HoursComparisonTable({correction}: {correction: PendingHours}): ReactElement {
  const styles = useStyles();
  const {days, removedRules, addedRules} = compareHours(correction);
  return (
    <>
      <View style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={styles.weekday} />
          <TableCell variant="overline" color="neutral" style={styles.hours}>
            Now
          </TableCell>
          <TableCell variant="overline" color="accent" style={styles.hours}>
            Suggested
          </TableCell>
        </View>
        {days.map(({label, before, after}) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: now ${before}, suggested ${after}`}
            style={styles.row}>
            <TableCell variant="secondaryStrong" style={styles.weekday}>
              {label}
            </TableCell>
            <TableCell {...UNCHANGED_TEXT} style={styles.hours}>
              {before}
            </TableCell>
            <TableCell {...(before === after ? UNCHANGED_TEXT : CHANGED_TEXT)} style={styles.hours}>
              {before === after ? 'No change' : after}
            </TableCell>
          </View>
        ))}
      </View>
      {removedRules.length > 0 && (
        <DetailRow
          icon="minus-circle-outline"
          tone="danger"
          label="Also removes"
          value={removedRules.join('\n')}
        />
      )}
      {addedRules.length > 0 && (
        <DetailRow
          icon="plus-circle-outline"
          tone="success"
          label="Also adds"
          value={addedRules.join('\n')}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.input,
  },
  row: {flexDirection: 'row', gap: SPACING.xs},
  weekday: {flex: 2},
  hours: {flex: 5},
}));
