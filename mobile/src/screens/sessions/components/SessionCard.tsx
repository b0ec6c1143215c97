import type { ReactNode } from 'react';
import type { Session } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { sessionsCopy } from '../../../i18n/sessions';
import { formatJoinTime } from '../../../utils/sessionFormat';
import { isUpcomingSession } from '../../../utils/sessionSchedule';
import { ChangeTimeButton } from './ChangeTimeButton';
import { FeaturedSessionCard } from './FeaturedSessionCard';
import { MaterialButton } from './MaterialButton';
import { SessionHeading } from './SessionHeading';

interface SessionCardProps {
  session: Session;
  now: Date;
  isFeatured?: boolean;
}

export function SessionCard({ session, now, isFeatured = false }: SessionCardProps): ReactNode {
  const materialButtons = session.materials.map(material => (
    <MaterialButton key={material.id} material={material} isFeatured={isFeatured} />
  ));
  if (isFeatured) {
    return (
      <FeaturedSessionCard
        session={session}
        now={now}
        missingLinkMessage={sessionsCopy.missingLink}
        footer={<ChangeTimeButton session={session} now={now} isFeatured />}
      >
        {materialButtons}
      </FeaturedSessionCard>
    );
  }
  const isUpcoming = isUpcomingSession(session, now);
  return (
    <Card>
      <SessionHeading
        startsAt={session.startsAt}
        variant={isUpcoming ? 'active' : 'muted'}
        caption={isUpcoming ? formatJoinTime(session.startsAt) : sessionsCopy.finished}
      />
      {materialButtons}
      {isUpcoming && <ChangeTimeButton session={session} now={now} />}
    </Card>
  );
}
