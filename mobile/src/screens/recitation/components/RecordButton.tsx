import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RaisedPressable } from '../../../components/RaisedPressable';
import { recitationCopy } from '../../../i18n/recitation';
import { createThemedStyles, radii } from '../../../theme';

interface RecordButtonProps {
  isRecording: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, onPress }: RecordButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <RaisedPressable
      aria-label={isRecording ? recitationCopy.stopRecording : recitationCopy.startRecording}
      onPress={() => onPress()}
      surfaceColor="purple"
      edgeColor="purpleShadow"
      borderRadius={radii.pill}
      style={styles.button}
      surfaceStyle={styles.surface}
    >
      {isRecording ? (
        <View style={styles.stopGlyph} />
      ) : (
        <Icon glyph="microphone" size={32} color="onPrimary" />
      )}
    </RaisedPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignSelf: 'center' },
  surface: { width: 72, height: 70, alignItems: 'center', justifyContent: 'center' },
  stopGlyph: { width: 22, height: 22, borderRadius: 4, backgroundColor: colors.onPrimary },
}));
