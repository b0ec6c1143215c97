import { getEpochDay, type LocalDate } from '@faseela/domain';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { SneakerIcon } from 'phosphor-react-native/src/icons/Sneaker';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { sunnahCopy } from '../../../i18n/sunnah';

const IDEAS_PER_DAY = 3;
const IDEAS = [
  { ...sunnahCopy.ideas.smile, icon: SmileyIcon },
  { ...sunnahCopy.ideas.bismillah, icon: ForkKnifeIcon },
  { ...sunnahCopy.ideas.salam, icon: UsersThreeIcon },
  { ...sunnahCopy.ideas.rightFirst, icon: SneakerIcon },
  { ...sunnahCopy.ideas.clearPath, icon: PathIcon },
  { ...sunnahCopy.ideas.drinkSlowly, icon: DropIcon },
  { ...sunnahCopy.ideas.thanks, icon: HeartIcon },
  { ...sunnahCopy.ideas.helpAtHome, icon: HouseIcon },
  { ...sunnahCopy.ideas.visitSick, icon: EnvelopeSimpleIcon },
  { ...sunnahCopy.ideas.duaForFriend, icon: HandHeartIcon },
  { ...sunnahCopy.ideas.sleepOnRight, icon: MoonStarsIcon },
];

/** Each date shows the next IDEAS_PER_DAY ideas, wrapping at the end of the list. */
export function SunnahIdeas({ today }: { today: LocalDate }): ReactNode {
  const startIndex = (getEpochDay(today) * IDEAS_PER_DAY) % IDEAS.length;
  const ideas = [...IDEAS, ...IDEAS].slice(startIndex, startIndex + IDEAS_PER_DAY);
  return (
    <>
      <SectionHeader title={sunnahCopy.ideasTitle} />
      <ListGroup>
        {ideas.map(({ icon, ...text }) => (
          <ListRow key={text.title} leading={<IconTile icon={icon} tone="pink" />} {...text} />
        ))}
      </ListGroup>
    </>
  );
}
