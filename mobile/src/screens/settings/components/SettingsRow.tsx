import type { ReactNode } from 'react';
import type { IconGlyph } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { Tone } from '../../../theme';

interface SettingsRowProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function SettingsRow({ icon, tone, ...rowProps }: SettingsRowProps): ReactNode {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size={40} />} {...rowProps} />;
}
