import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {AppText} from '../AppText';
import {InputBox, type InputBoxProps} from '../InputBox';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './fieldProps';

/** The keyboard and autofill settings of each kind of text. */
const INPUT_PROPS_BY_KIND = {
  text: {},
  email: {inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false},
  url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  postcode: {autoComplete: 'postal-code', autoCapitalize: 'characters', autoCorrect: false},
} as const satisfies Record<string, InputBoxProps>;

type TextFieldProps<Values extends FieldValues, Output> = InputBoxProps &
  FieldProps<Values, Output, string> & {
    kind?: keyof typeof INPUT_PROPS_BY_KIND;
    /** Shows a counter. It counts code points, as the server does, and never truncates. */
    characterLimit?: number;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kind = 'text',
  hint,
  characterLimit,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  const characterCount = [...value.trim()].length;
  const counter = characterLimit !== undefined && (
    <AppText variant="secondary" color={characterCount > characterLimit ? 'danger' : 'neutral'}>
      {characterCount} / {characterLimit}
    </AppText>
  );
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      accessory={counter}>
      <InputBox
        ref={ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={value}
        onChangeText={text => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        // iOS scrolls a multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={false}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
