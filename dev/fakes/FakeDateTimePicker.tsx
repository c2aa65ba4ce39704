import {isMatch} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Modal, Pressable, StyleSheet, Text, TextInput, useColorScheme, View} from 'react-native';

import type {DateTimePickerProps} from '../../src/services/dateTimePicker';

const FIELDS = {
  date: {label: 'Date (YYYY-MM-DD)', pattern: 'yyyy-MM-dd', error: 'Enter a date like 2027-08-27.'},
  time: {label: 'Time (HH:MM)', pattern: 'HH:mm', error: 'Enter a time like 09:30.'},
};

const PALETTES = {
  light: {sheet: '#F8F9FB', input: '#FFFFFF', text: '#111827', accent: '#2A56BC', error: '#9E3A1B'},
  dark: {sheet: '#21252E', input: '#13161E', text: '#F0F2F5', accent: '#7FA4F5', error: '#EE8A6C'},
};

function validateText(
  text: string,
  {mode, minimumDate, maximumDate}: DateTimePickerProps,
): string | null {
  const {pattern, error} = FIELDS[mode];
  if (text.length !== pattern.length || !isMatch(text, pattern)) {
    return error;
  }
  if (mode === 'date' && minimumDate && text < minimumDate) {
    return `Choose ${minimumDate} or later.`;
  }
  if (mode === 'date' && maximumDate && text > maximumDate) {
    return `Choose ${maximumDate} or earlier.`;
  }
  return null;
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const {mode, title, value, onConfirm, onCancel} = props;
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [text, setText] = useState(value);
  const [error, setError] = useState<string | null>(null);
  const {label} = FIELDS[mode];

  function submitText(): void {
    const validationError = validateText(text.trim(), props);
    setError(validationError);
    if (validationError === null) {
      onConfirm(text.trim());
    }
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, {backgroundColor: palette.sheet}]}>
          <Text role="heading" style={[styles.title, {color: palette.text}]}>
            {title}
          </Text>
          <Text style={[styles.caption, {color: palette.text}]}>{label}</Text>
          <TextInput
            autoFocus
            selectTextOnFocus
            aria-label={label}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitText}
            style={[
              styles.input,
              {backgroundColor: palette.input, borderColor: palette.accent, color: palette.text},
            ]}
          />
          {error !== null && (
            <Text role="alert" style={[styles.caption, {color: palette.error}]}>
              {error}
            </Text>
          )}
          <View style={styles.actions}>
            <Pressable role="button" onPress={onCancel} style={styles.button}>
              <Text style={[styles.buttonLabel, {color: palette.text}]}>Cancel</Text>
            </Pressable>
            <Pressable role="button" onPress={submitText} style={styles.button}>
              <Text style={[styles.buttonLabel, {color: palette.accent}]}>Done</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: '#00000099',
  },
  dialog: {width: '100%', maxWidth: 340, gap: 8, padding: 20, paddingBottom: 12, borderRadius: 24},
  title: {marginBottom: 8, fontSize: 20, fontWeight: '800'},
  caption: {fontSize: 13, fontWeight: '500'},
  input: {minHeight: 52, paddingHorizontal: 16, borderRadius: 16, borderWidth: 1, fontSize: 17},
  actions: {flexDirection: 'row', justifyContent: 'flex-end', marginTop: 4},
  button: {minHeight: 44, justifyContent: 'center', paddingHorizontal: 14},
  buttonLabel: {fontSize: 16, fontWeight: '700'},
});
