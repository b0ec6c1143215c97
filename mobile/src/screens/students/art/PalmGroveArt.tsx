import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArtProps } from '../../../components/art/ArtCanvas';
import { PalmArt } from '../../../components/art/PalmArt';

/** A grown palm between two young ones. */
export function PalmGroveArt({ width }: ArtProps): ReactNode {
  return (
    <View style={[styles.grove, { width }]}>
      <PalmArt stageNumber={4} width={width * 0.72} />
      <View style={styles.left}>
        <PalmArt stageNumber={2} width={width * 0.46} />
      </View>
      <View style={styles.right}>
        <PalmArt stageNumber={1} width={width * 0.46} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grove: { alignItems: 'center' },
  left: { position: 'absolute', left: 0, bottom: 0 },
  right: { position: 'absolute', right: 0, bottom: 0 },
});
