import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

const VIEW_BOX_WIDTH = 200;

export interface ArtProps {
  width: number;
}

interface ArtCanvasProps extends ArtProps {
  viewBoxHeight?: number;
  children: ReactNode;
}

/** A decorative drawing, 200 units wide, that screen readers skip. */
export function ArtCanvas({
  width,
  viewBoxHeight = VIEW_BOX_WIDTH,
  children,
}: ArtCanvasProps): ReactNode {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewBoxHeight) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${viewBoxHeight}`}
    >
      {children}
    </Svg>
  );
}
