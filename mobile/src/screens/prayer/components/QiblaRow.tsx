import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { commonCopy } from '../../../i18n/common';
import { useQiblaTileStatus } from '../../qibla/useQiblaTileStatus';

export function QiblaRow(): ReactNode {
  const navigation = useNavigation();
  const statusText = useQiblaTileStatus();
  return (
    <ListRow
      variant="card"
      leading={<IconTile {...TOOL_APPEARANCE.qibla} />}
      title={commonCopy.toolNames.qibla}
      subtitle={statusText}
      onPress={() => navigation.navigate('Qibla')}
    />
  );
}
