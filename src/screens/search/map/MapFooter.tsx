import type {ReactElement} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';

import type {VenueSummary} from '../../../api/generated';
import {FloatingButton} from '../../../components/FloatingButton';
import {IconButton} from '../../../components/IconButton';
import {useSearchCriteria} from '../../../features/search/useSearchCriteria';
import {FLOATING_SHADOW, RADII, SIZES, SPACING} from '../../../theme/tokens';
import {useTheme} from '../../../theme/useTheme';
import {useLocateAction} from '../../area/useLocateAction';
import {VenueListItem} from '../../venue/VenueListItem';

interface MapFooterProps {
  selectedVenues: readonly VenueSummary[];
  onShowList: () => void;
}

/** The map's buttons, above a preview card for each selected venue. */
export function MapFooter({selectedVenues, onShowList}: MapFooterProps): ReactElement {
  const {colors} = useTheme();
  const {visitDate} = useSearchCriteria();
  const {isLocating, locateDevice} = useLocateAction();
  return (
    <View style={styles.footer}>
      <View style={styles.buttons}>
        <FloatingButton label="List" icon="format-list-bulleted" onPress={onShowList} />
        <View style={[styles.locateButton, {backgroundColor: colors.card}]}>
          {isLocating ? (
            <ActivityIndicator aria-label="Finding your location" color={colors.accent} />
          ) : (
            <IconButton
              icon="crosshairs-gps"
              color="accent"
              accessibilityLabel="Search near me"
              onPress={locateDevice}
            />
          )}
        </View>
      </View>
      {selectedVenues.length > 0 && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.previews}
          contentContainerStyle={styles.previewContent}>
          {selectedVenues.map(venue => (
            <VenueListItem key={venue.id} venue={venue} visitDate={visitDate} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    // Google's terms require its logo, in the map's bottom corner, to stay visible.
    paddingBottom: 34,
    pointerEvents: 'box-none',
  },
  buttons: {pointerEvents: 'box-none'},
  locateButton: {
    position: 'absolute',
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.round,
    boxShadow: FLOATING_SHADOW,
  },
  // Two and a half cards, so that a longer list shows that it scrolls.
  previews: {flexGrow: 0, maxHeight: 264},
  previewContent: {gap: SPACING.sm},
});
