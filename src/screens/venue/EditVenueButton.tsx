import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import type {HeroButtonVariant} from '../../components/HeroPage';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useAppNavigation} from '../../navigation/routes';
import {RADII, SIZES, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

interface EditVenueButtonProps {
  venueId: string;
  variant: HeroButtonVariant;
}

/** Labelled over the hero, and an icon once the bar needs the width for the venue's name. */
export function EditVenueButton({venueId, variant}: EditVenueButtonProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openEditor = (): void => navigation.navigate('ManageVenue', {venueId});
  if (variant === 'surface') {
    return <IconButton icon="pencil-outline" accessibilityLabel="Edit" onPress={openEditor} />;
  }
  return (
    <Touchable aria-label="Edit" onPress={openEditor} style={styles.button}>
      <Icon name="pencil-outline" color="onFill" />
      <AppText variant="label" color="onFill" maxFontSizeMultiplier={1.2}>
        Edit
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: colors.accentFill,
  },
}));
