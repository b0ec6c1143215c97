import { MAX_MATERIALS_PER_SESSION } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Material, Session } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { SubmissionDialog } from '../../../components/SubmissionDialog';
import { useDeleteMaterial } from '../../../hooks/api/useMaterials';
import { agendaCopy } from '../../../i18n/agenda';
import { commonCopy } from '../../../i18n/common';
import { spacing } from '../../../theme';
import { MaterialButton } from '../../sessions/components/MaterialButton';
import { MaterialUploader } from './MaterialUploader';

const copy = agendaCopy.materials;

export function MaterialsSection({ session }: { session: Session }): ReactNode {
  const deletion = useDeleteMaterial();
  const [materialToDelete, setMaterialToDelete] = useState<Material | null>(null);
  return (
    <>
      <SectionHeader
        title={copy.title}
        detail={commonCopy.formatFraction(session.materials.length, MAX_MATERIALS_PER_SESSION)}
      />
      <Card>
        {session.materials.map(material => (
          <View key={material.id} style={styles.row}>
            <View style={styles.material}>
              <MaterialButton material={material} />
            </View>
            <IconButton
              icon="x"
              color="error"
              label={copy.formatRemove(material.fileName)}
              onPress={() => setMaterialToDelete(material)}
            />
          </View>
        ))}
        <MaterialUploader session={session} />
      </Card>
      {materialToDelete && (
        <SubmissionDialog
          title={copy.removeTitle}
          message={copy.formatRemoveMessage(materialToDelete.fileName)}
          confirmLabel={copy.remove}
          submission={deletion}
          input={materialToDelete.id}
          onClose={() => setMaterialToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  material: { flex: 1 },
});
