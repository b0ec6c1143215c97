import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { SceneCard } from '../../../components/SceneCard';
import { Text } from '../../../components/Text';
import { useUser } from '../../../hooks/useAccount';
import { settingsCopy } from '../../../i18n/settings';
import { spacing } from '../../../theme';
import { NameSheet } from './NameSheet';

/** At the heading size, a longer word does not fit one line on a 320-point screen. */
const MAX_HEADING_NAME_LENGTH = 8;

export function ProfileCard(): ReactNode {
  const { displayName, email, role, isAdmin } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const hasProfile = displayName !== '';
  return (
    <>
      <SceneCard contentStyle={styles.content}>
        <Avatar name={hasProfile ? displayName : email} size={60} />
        <View style={styles.text}>
          {role && (
            <Text variant="label">
              {isAdmin ? settingsCopy.adminRoleName : settingsCopy.roleNames[role]}
            </Text>
          )}
          <Text variant={displayName.length > MAX_HEADING_NAME_LENGTH ? 'subheading' : 'heading'}>
            {hasProfile ? displayName : settingsCopy.newAccount}
          </Text>
        </View>
        {hasProfile && (
          <IconButton
            icon="pencil-simple"
            label={settingsCopy.editName}
            onPress={() => setIsEditing(true)}
          />
        )}
        <Text
          variant="caption"
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.email}
        >
          {email}
        </Text>
      </SceneCard>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
  email: { width: '100%', marginTop: spacing.sm },
});
