import type {ReactElement} from 'react';
import {Keyboard, View} from 'react-native';

import {RADII, SIZES, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {Touchable} from '../Touchable';
import {FieldFrame} from './FieldFrame';

interface PickerBoxProps {
  label: string;
  /** Null shows `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon: IconName;
  hint?: string;
  errorMessage?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A field in the shape of a text input, which opens a picker. */
export function PickerBox({
  text,
  placeholder = 'Choose',
  icon,
  onPress,
  onClear,
  ...frameProps
}: PickerBoxProps): ReactElement {
  const styles = useStyles();
  const {label, errorMessage} = frameProps;
  const isClearable = onClear !== undefined && text !== null;
  return (
    <FieldFrame {...frameProps}>
      <View style={[styles.box, errorMessage !== undefined && styles.invalid]}>
        <Touchable
          aria-label={`${label}: ${text ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}>
          <AppText color={text === null ? 'placeholder' : 'text'} style={styles.text}>
            {text ?? placeholder}
          </AppText>
          {!isClearable && <Icon name={icon} color="neutral" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  invalid: {borderColor: colors.danger},
  button: {
    flex: 1,
    minHeight: SIZES.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1, fontSize: 16, fontWeight: '500'},
}));
