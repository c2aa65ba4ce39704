import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';

import {Screen} from './Screen';

/** A `Screen` that ends above the keyboard. Edge to edge, Android does not resize the window. */
export function KeyboardAvoidingScreen({children}: {children: ReactNode}): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
