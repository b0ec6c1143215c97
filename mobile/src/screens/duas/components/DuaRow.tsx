import type { DuaCategory } from '@faseela/domain';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import type { Dua } from '../../../api/generated';
import { Icon, type IconGlyph } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { duaCopy } from '../../../i18n/duas';
import type { Tone } from '../../../theme';

const CATEGORY_APPEARANCE: Record<DuaCategory, { icon: IconGlyph; tone: Tone }> = {
  'waking-sleeping': { icon: MoonStarsIcon, tone: 'purple' },
  food: { icon: ForkKnifeIcon, tone: 'orange' },
  'home-travel': { icon: CompassIcon, tone: 'teal' },
  'wudu-prayer': { icon: MosqueIcon, tone: 'blue' },
  study: { icon: BooksIcon, tone: 'primary' },
  'worry-feelings': { icon: HeartIcon, tone: 'pink' },
  'family-friends': { icon: UsersThreeIcon, tone: 'teal' },
  'morning-evening': { icon: SunHorizonIcon, tone: 'accent' },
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
      trailing={
        isMemorized ? <Icon glyph={CheckCircleIcon} size={24} color="primary" /> : undefined
      }
      onPress={onPress}
    />
  );
}
