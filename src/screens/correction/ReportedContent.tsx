import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ContentSummary} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {RADII, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

export function ReportedContent({
  imageUrl,
  text,
}: Pick<ContentSummary, 'imageUrl' | 'text'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      {imageUrl !== null && (
        <Image
          accessible
          accessibilityLabel="Reported image"
          source={imageUrl}
          contentFit="contain"
          style={styles.image}
        />
      )}
      {text ? (
        <AppText color="neutral" style={styles.text}>
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {overflow: 'hidden', borderRadius: RADII.button, backgroundColor: colors.input},
  image: {width: '100%', aspectRatio: 3 / 2, backgroundColor: colors.letterbox},
  text: {padding: SPACING.md},
}));
