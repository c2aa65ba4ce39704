import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ICON_TILE_SIZE} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {RADII} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

export function ClaimSteps({accountEmail}: {accountEmail: string}): ReactElement {
  const styles = useStyles();
  const steps = [
    {title: 'We check your details', subtitle: 'We may e-mail or ring the venue'},
    {title: 'You hear our decision', subtitle: `On the venue’s page and at ${accountEmail}`},
    {title: 'You manage the page', subtitle: 'Once approved, add hours and events'},
  ];
  return (
    <View>
      <SeparatorLabel label="What happens next" />
      <ListGroup>
        {steps.map((step, index) => (
          <ListRow
            key={step.title}
            {...step}
            leading={
              <View style={styles.number}>
                <AppText variant="rowTitle" color="accent" maxFontSizeMultiplier={1.4}>
                  {index + 1}
                </AppText>
              </View>
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  number: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accentTint,
  },
}));
