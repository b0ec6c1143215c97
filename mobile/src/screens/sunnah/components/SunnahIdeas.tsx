import { countDaysBetween, type LocalDate } from '@faseela/domain';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { sunnahCopy } from '../../../i18n/sunnah';

const IDEAS_PER_DAY = 3;

/** The selection moves on through the list each day. */
export function SunnahIdeas({ today }: { today: LocalDate }): ReactNode {
  const { ideas } = sunnahCopy;
  const startIndex = (countDaysBetween('1970-01-01', today) * IDEAS_PER_DAY) % ideas.length;
  return (
    <>
      <SectionHeader title={sunnahCopy.ideasTitle} />
      <ListGroup>
        {[...ideas, ...ideas].slice(startIndex, startIndex + IDEAS_PER_DAY).map(idea => (
          <ListRow key={idea.title} leading={<IconTile {...TOOL_APPEARANCE.sunnah} />} {...idea} />
        ))}
      </ListGroup>
    </>
  );
}
