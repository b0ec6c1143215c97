import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { ArtCanvas, type ArtProps } from '../../../components/art/ArtCanvas';
import { PalmArt } from '../../../components/art/PalmArt';

/** A young palm beside a grown one, in front of the sun. */
export function FamilyPalmsArt({ width }: ArtProps): ReactNode {
  return (
    <View aria-hidden>
      <ArtCanvas width={width} viewBoxHeight={170}>
        <Circle cx={100} cy={84} r={78} fill="#E9C468" opacity={0.2} />
        <Circle cx={48} cy={62} r={15} fill="#E9C468" />
        <Path d="M8 156q92-36 184 0q4 5-5 5H13q-9 0-5-5Z" fill="#E6C892" />
      </ArtCanvas>
      <View style={styles.grownPalm}>
        <PalmArt stageNumber={4} width={width * 0.8} />
      </View>
      <View style={styles.youngPalm}>
        <PalmArt stageNumber={2} width={width * 0.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grownPalm: { position: 'absolute', right: 0, bottom: '4%' },
  youngPalm: { position: 'absolute', left: '6%', bottom: '6%' },
});
