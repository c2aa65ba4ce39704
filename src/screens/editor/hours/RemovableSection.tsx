import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {SPACING} from '../../../theme/tokens';

interface RemovableSectionProps {
  title: string;
  onRemove: () => void;
  children: ReactNode;
}

export function RemovableSection({title, onRemove, children}: RemovableSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          accessibilityLabel={`Remove ${title}`}
          onPress={onRemove}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.md},
  header: {flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.sm},
  title: {flex: 1},
});
