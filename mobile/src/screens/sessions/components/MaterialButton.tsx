import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import type { Material } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useOpenMaterial } from '../../../hooks/api/useMaterials';
import { useShowToast } from '../../../hooks/useRuntime';
import { sessionsCopy } from '../../../i18n/sessions';
import { createThemedStyles, overlayColors, radii, spacing } from '../../../theme';
import { formatFileSize } from '../../../utils/sessionFormat';

interface MaterialButtonProps {
  material: Material;
  /** True inside a FeaturedSessionCard. */
  isFeatured?: boolean;
}

export function MaterialButton({ material, isFeatured = false }: MaterialButtonProps): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const { submit, isPending } = useOpenMaterial();
  return (
    <Pressable
      role="button"
      aria-label={sessionsCopy.formatOpenMaterial(material.fileName)}
      aria-busy={isPending}
      onPress={() =>
        submit(material, { onError: () => showToast(sessionsCopy.materialFailed, 'error') })
      }
      style={({ pressed }) => [
        styles.button,
        isFeatured && styles.featured,
        pressed && styles.pressed,
      ]}
    >
      <Icon glyph="file-text" size={24} color="accentText" />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {material.fileName}
        </Text>
        <Text variant="caption" color={isFeatured ? 'textPrimary' : 'textSecondary'}>
          {formatFileSize(material.sizeBytes)}
        </Text>
      </View>
      {isPending ? <ActivityIndicator /> : <Icon glyph="download-simple" color="textPrimary" />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.pathBackground,
  },
  featured: { backgroundColor: overlayColors.surface },
  pressed: { opacity: 0.7 },
  text: { flex: 1 },
}));
