import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {Modal, PlatformColor, Pressable, StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {DateTimePickerProps} from '../../dateTimePicker';
import {buildPickerOptions, formatPickerValue} from './pickerValues';

function ToolbarButton({label, onPress}: {label: string; onPress: () => void}): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

/** The iOS picker is an inline view, so this supplies its sheet, in system colours. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const {mode, title, onConfirm, onCancel} = props;
  const options = buildPickerOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} onPress={onCancel} style={styles.backdrop} />
      <View onAccessibilityEscape={onCancel} style={[styles.sheet, {paddingBottom: insets.bottom}]}>
        <View style={styles.toolbar}>
          <ToolbarButton label="Cancel" onPress={onCancel} />
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <ToolbarButton
            label="Done"
            onPress={() => onConfirm(formatPickerValue(selectedDate, mode))}
          />
        </View>
        <NativeDateTimePicker
          {...options}
          accessibilityLabel={title}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: '#00000080'},
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  toolbar: {flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', paddingTop: 8},
  title: {
    flex: 1,
    textAlign: 'center',
    fontSize: 17,
    fontWeight: '800',
    color: PlatformColor('label'),
  },
  button: {minHeight: 44, justifyContent: 'center', paddingHorizontal: 20},
  pressed: {opacity: 0.5},
  buttonLabel: {fontSize: 17, fontWeight: '600', color: PlatformColor('link')},
});
