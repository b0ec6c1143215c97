import { countCharacters } from '@faseela/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { commonCopy } from '../i18n/common';
import { useTheme } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { useStyles } from './TextField.styles';
import { useCaretVisibility } from './useCaretVisibility';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  icon?: IconGlyph;
  hint?: string;
  error?: string | null;
  /** Shows a counter, and an error past the limit. Pasted text is never cut off. */
  maxCharacters?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  maxCharacters,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { frameProps, heightLimits } = useCaretVisibility(isFocused);
  const characterCount = countCharacters(inputProps.value);
  const excessCount = characterCount - (maxCharacters ?? Infinity);
  const errorMessage = excessCount > 0 ? commonCopy.formatTooLong(excessCount) : error;
  const message = errorMessage ?? hint;
  const messageColor = errorMessage ? 'error' : 'textSecondary';
  const isCounterBesideLabel = !isLabelHidden && hint === undefined;
  const counter = maxCharacters !== undefined && (
    <Text variant="caption" color={messageColor}>{`${characterCount}/${maxCharacters}`}</Text>
  );

  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.textRow}>
          <Text aria-hidden variant="label" color="textSecondary" style={styles.text}>
            {label}
          </Text>
          {isCounterBesideLabel && counter}
        </View>
      )}
      <View
        {...frameProps}
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          errorMessage ? styles.invalidFrame : null,
        ]}
      >
        {icon && <Icon glyph={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            inputProps.multiline && [styles.multilineInput, heightLimits],
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {(message !== undefined || (counter && !isCounterBesideLabel)) && (
        <View style={styles.textRow}>
          <Text
            variant="caption"
            color={messageColor}
            role={errorMessage ? 'alert' : undefined}
            style={styles.text}
          >
            {message}
          </Text>
          {!isCounterBesideLabel && counter}
        </View>
      )}
    </View>
  );
}
