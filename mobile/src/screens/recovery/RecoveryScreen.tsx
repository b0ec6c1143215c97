import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OasisArt } from '../../components/art/OasisArt';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { commonCopy } from '../../i18n/common';
import { recoveryCopy } from '../../i18n/recovery';
import { signOutCopy } from '../../i18n/settings';
import { useTheme } from '../../theme';
import { useStyles } from './RecoveryScreen.styles';

interface RecoveryScreenProps {
  failure: keyof typeof recoveryCopy.failures;
  onRetry: () => void;
  onSignOut?: () => void;
}

/** Also shown after a failed launch, so it uses neither the runtime nor navigation. */
export function RecoveryScreen({ failure, onRetry, onSignOut }: RecoveryScreenProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState art={<OasisArt width={200} />} {...recoveryCopy.failures[failure]} />
        <View style={styles.actions}>
          <Button label={commonCopy.retry} onPress={onRetry} />
          {onSignOut && (
            <>
              <Button label={signOutCopy.signOut} variant="secondary" onPress={onSignOut} />
              <Text variant="caption" color="textSecondary" align="center">
                {recoveryCopy.signOutHint}
              </Text>
            </>
          )}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}
