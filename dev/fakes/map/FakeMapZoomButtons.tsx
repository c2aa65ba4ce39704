import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {MAP_COLORS} from '../../../src/services/mapColors';

interface FakeMapZoomButtonsProps {
  colorScheme: 'light' | 'dark';
  onZoom: (zoomFactor: number) => void;
}

/** A mouse cannot pinch. */
export function FakeMapZoomButtons({colorScheme, onZoom}: FakeMapZoomButtonsProps): ReactElement {
  const colors = MAP_COLORS[colorScheme];
  return (
    <View style={[styles.group, {backgroundColor: colors.street}]}>
      <Pressable role="button" aria-label="Zoom in" onPress={() => onZoom(2)} style={styles.button}>
        <MaterialDesignIcons name="plus" size={22} color={colors.label} />
      </Pressable>
      <Pressable
        role="button"
        aria-label="Zoom out"
        onPress={() => onZoom(0.5)}
        style={styles.button}>
        <MaterialDesignIcons name="minus" size={22} color={colors.label} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    position: 'absolute',
    top: '36%',
    right: 20,
    borderRadius: 22,
    boxShadow: '0 2px 10px #00000033',
  },
  button: {width: 44, height: 44, alignItems: 'center', justifyContent: 'center'},
});
