import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';

import type {Subject} from '../api/generated';
import {varyPalette} from '../theme/coverPalettes';
import {SUBJECT_ART} from './subjectArt';

const ARCH_SHADING = ['rgba(255, 255, 255, 0.1)', 'rgba(0, 0, 0, 0.22)'] as const;
const SIDE_ARCH_COUNT = 3;

export interface CoverArtProps {
  subject: Subject;
  /** The venue's or event's id, which selects the shade. */
  id: string;
  height: number;
  /** Adds an arcade on both sides of the arch. */
  isWide?: boolean;
}

function getArchShape(width: number, height: number): ViewStyle {
  return {width, height, borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2};
}

/** An arch that holds the subject's icon: the picture of anything that has no photo. */
export function CoverArt({subject, id, height, isWide = false}: CoverArtProps): ReactElement {
  const {icon, ...palette} = SUBJECT_ART[subject];
  const {wall, arch} = varyPalette(palette, id);
  const archWidth = height * (isWide ? 0.38 : 0.58);
  const archHeight = height * (isWide ? 0.68 : 0.8);
  const frameWidth = height * (isWide ? 0.04 : 0.07);

  const sideArches = Array.from({length: isWide ? SIDE_ARCH_COUNT : 0}, (_, index) => (
    <View
      key={index}
      style={[styles.sideArch, getArchShape(archWidth * 0.72, archHeight * 0.76)]}
    />
  ));
  return (
    <View aria-hidden style={[styles.wall, {height, gap: height * 0.1, backgroundColor: wall}]}>
      {sideArches}
      <View
        style={[styles.frame, getArchShape(archWidth + 2 * frameWidth, archHeight + frameWidth)]}>
        <View style={[styles.arch, getArchShape(archWidth, archHeight), {backgroundColor: arch}]}>
          <LinearGradient colors={ARCH_SHADING} style={StyleSheet.absoluteFill} />
          <MaterialDesignIcons name={icon} size={Math.round(archWidth * 0.56)} color={wall} />
        </View>
      </View>
      {sideArches}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
  arch: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  sideArch: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: 'rgba(255, 255, 255, 0.12)',
    backgroundColor: 'rgba(0, 0, 0, 0.2)',
  },
});
