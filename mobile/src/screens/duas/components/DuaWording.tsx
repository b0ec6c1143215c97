import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Dua } from '../../../api/generated';
import { ArabicText } from '../../../components/ArabicText';
import { Text } from '../../../components/Text';
import { WordMask } from '../../../components/WordMask';
import { useRevealState } from '../../../hooks/useRevealState';
import { duaCopy } from '../../../i18n/duas';
import { sizes, spacing } from '../../../theme';

const MAX_WORD_COUNT_FOR_LARGE_TEXT = 6;

interface DuaWordingProps {
  wording: Pick<Dua, 'arabic' | 'transliteration'>;
  /** Masks each word until it is pressed, and the transliteration until all are revealed. */
  isHidden: boolean;
}

export function DuaWording({ wording, isHidden }: DuaWordingProps): ReactNode {
  const { isItemMasked, revealItem } = useRevealState(isHidden);
  const words = wording.arabic.split(' ');
  const isShort = words.length <= MAX_WORD_COUNT_FOR_LARGE_TEXT;
  const fontSize = isShort ? 34 : 26;
  const transliterationVariant = isShort ? 'bodyStrong' : 'body';
  const hasMaskedWord = words.some((_word, index) => isItemMasked(index));

  return (
    <View style={styles.wording}>
      {isHidden ? (
        <View style={styles.words}>
          {words.map((word, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={isItemMasked(index) ? duaCopy.formatHiddenWordLabel(index + 1) : word}
              accessibilityLanguage={isItemMasked(index) ? undefined : 'ar'}
              onPress={() => revealItem(index)}
              style={({ pressed }) => [styles.word, pressed && styles.pressedWord]}
            >
              <WordMask isMasked={isItemMasked(index)} color="pink">
                <ArabicText fontSize={fontSize}>{word}</ArabicText>
              </WordMask>
            </Pressable>
          ))}
        </View>
      ) : (
        <ArabicText fontSize={fontSize}>{wording.arabic}</ArabicText>
      )}
      <Text
        variant={hasMaskedWord ? 'caption' : transliterationVariant}
        color="pink"
        align="center"
      >
        {hasMaskedWord ? duaCopy.revealHint : wording.transliteration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wording: { alignSelf: 'stretch', gap: spacing.md },
  words: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  word: { minWidth: sizes.touchTarget },
  pressedWord: { opacity: 0.6 },
});
