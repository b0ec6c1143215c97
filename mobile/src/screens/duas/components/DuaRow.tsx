import type { DuaCategory } from '@faseela/domain';
import type { ReactNode } from 'react';
import type { Dua } from '../../../api/generated';
import { Icon, type IconGlyph } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { duaCopy } from '../../../i18n/duas';
import type { Tone } from '../../../theme';

const CATEGORY_APPEARANCE: Record<DuaCategory, { icon: IconGlyph; tone: Tone }> = {
  'waking-sleeping': { icon: 'moon-stars', tone: 'purple' },
  food: { icon: 'fork-knife', tone: 'orange' },
  'home-travel': { icon: 'compass', tone: 'teal' },
  'wudu-prayer': { icon: 'mosque', tone: 'blue' },
  study: { icon: 'books', tone: 'primary' },
  'worry-feelings': { icon: 'heart', tone: 'pink' },
  'family-friends': { icon: 'users-three', tone: 'teal' },
  'morning-evening': { icon: 'sun-horizon', tone: 'accent' },
};

interface DuaRowProps {
  dua: Dua;
  isMemorized: boolean;
  onPress: () => void;
}

export function DuaRow({ dua, isMemorized, onPress }: DuaRowProps): ReactNode {
  return (
    <ListRow
      variant="card"
      leading={<IconTile {...CATEGORY_APPEARANCE[dua.category]} />}
      overline={isMemorized ? duaCopy.memorized : undefined}
      title={dua.title}
      subtitle={duaCopy.formatPreview(dua.transliteration)}
      trailing={isMemorized ? <Icon glyph="check-circle" size={24} color="primary" /> : undefined}
      onPress={onPress}
    />
  );
}
