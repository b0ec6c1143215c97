import { getEpochDay, type LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { sunnahCopy } from '../../../i18n/sunnah';

const IDEAS_PER_DAY = 3;
const IDEAS = [
  { ...sunnahCopy.ideas.smile, icon: 'smiley' },
  { ...sunnahCopy.ideas.bismillah, icon: 'fork-knife' },
  { ...sunnahCopy.ideas.salam, icon: 'users-three' },
  { ...sunnahCopy.ideas.rightFirst, icon: 'sneaker' },
  { ...sunnahCopy.ideas.clearPath, icon: 'path' },
  { ...sunnahCopy.ideas.drinkSlowly, icon: 'drop' },
  { ...sunnahCopy.ideas.thanks, icon: 'heart' },
  { ...sunnahCopy.ideas.helpAtHome, icon: 'house' },
  { ...sunnahCopy.ideas.visitSick, icon: 'envelope-simple' },
  { ...sunnahCopy.ideas.duaForFriend, icon: 'hand-heart' },
  { ...sunnahCopy.ideas.sleepOnRight, icon: 'moon-stars' },
] as const;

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
