import type { PracticeType } from '@faseela/domain';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import type { Tone } from '../theme';
import { TasbihIcon } from './art/TasbihIcon';
import type { IconGlyph } from './Icon';

/** Spread an entry into IconTile. */
export const TOOL_APPEARANCE: Record<
  PracticeType | 'qibla' | 'calendar',
  { icon: IconGlyph; tone: Tone }
> = {
  quran: { icon: BookOpenTextIcon, tone: 'primary' },
  recite: { icon: MicrophoneIcon, tone: 'purple' },
  prayer: { icon: MosqueIcon, tone: 'blue' },
  tasbih: { icon: TasbihIcon, tone: 'teal' },
  dua: { icon: HandHeartIcon, tone: 'pink' },
  hadith: { icon: ScrollIcon, tone: 'orange' },
  seerah: { icon: MapTrifoldIcon, tone: 'accent' },
  sunnah: { icon: HeartIcon, tone: 'pink' },
  custom: { icon: PlantIcon, tone: 'primary' },
  qibla: { icon: CompassIcon, tone: 'teal' },
  calendar: { icon: MoonStarsIcon, tone: 'purple' },
};
