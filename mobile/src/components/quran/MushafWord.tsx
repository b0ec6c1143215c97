import { memo, type ReactNode } from 'react';
import type { MushafToken } from '../../utils/mushafLayout';
import { WordMask } from '../WordMask';
import { QuranText } from './QuranText';

/** The advance width of U+00A0 in Amiri Quran, in em. */
const SPACE_WIDTH = 0.292;

interface MushafWordProps {
  token: MushafToken;
  fontSize: number;
  isMasked?: boolean;
}

/**
 * Android clips glyphs to the bounds of their text view. A no-break space on each side makes room
 * for overhanging strokes and marks, and a negative margin cancels its width.
 */
export const MushafWord = memo(function MushafWord({
  token,
  fontSize,
  isMasked = false,
}: MushafWordProps): ReactNode {
  return (
    <WordMask isMasked={isMasked && !token.isMarker} color="accentShadow">
      <QuranText
        fontSize={fontSize}
        color={token.isMarker ? 'accentText' : 'textPrimary'}
        style={{ marginHorizontal: -SPACE_WIDTH * fontSize }}
      >
        {`\u00A0${token.text}\u00A0`}
      </QuranText>
    </WordMask>
  );
});
