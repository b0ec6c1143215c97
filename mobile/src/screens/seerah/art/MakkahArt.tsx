import type { ReactNode } from 'react';
import type { ArtProps } from '../../../components/art/ArtCanvas';
import { SceneArt } from './SceneArt';

export function MakkahArt({ width }: ArtProps): ReactNode {
  return <SceneArt scene="makkah" width={width} />;
}
