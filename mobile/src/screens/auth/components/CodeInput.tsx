import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../../components/Text';
import { authCopy } from '../../../i18n/auth';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input lies over the cells, so that autofill and paste insert the whole code. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();

  function handleChangeText(text: string): void {
    const digits = normalizeSignInCode(text);
    // Digits that overflow an earlier entry are a new code, typed or pasted after it.
    const isReplacement = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(code);
    onChange(digits.slice(isReplacement ? code.length : 0).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={authCopy.codeLabel}
        value={code}
        onChangeText={handleChangeText}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2.5, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity below 0.01, which would disable paste.
  input: { opacity: 0.02, color: 'transparent' },
}));
