import { useState, type ReactNode } from 'react';
import type { AgendaSession } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { agendaCopy } from '../../../i18n/agenda';
import { formatJoinUrl } from '../../../utils/sessionFormat';
import { JoinLinkSheet } from './JoinLinkSheet';

const copy = agendaCopy.joinLink;

interface JoinLinkRowProps {
  joinUrl: string | null;
  /** The session whose own link the row edits. Without it, the row edits the default link. */
  session?: AgendaSession;
}

export function JoinLinkRow({ joinUrl, session }: JoinLinkRowProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const sessionLinkTitle = session?.hasOwnJoinUrl ? copy.sessionTitle : copy.usesDefault;
  const linkTitle = session ? sessionLinkTitle : copy.defaultTitle;
  const editedUrl = !session || session.hasOwnJoinUrl ? joinUrl : null;
  return (
    <>
      <ListRow
        variant="card"
        leading={<IconTile icon="video-camera" tone={joinUrl ? 'blue' : 'orange'} />}
        title={joinUrl ? linkTitle : copy.add}
        subtitle={joinUrl ? formatJoinUrl(joinUrl) : copy.missing}
        subtitleLineCount={joinUrl ? 1 : undefined}
        trailing={<Icon glyph={joinUrl ? 'pencil-simple' : 'plus'} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <JoinLinkSheet
          sessionId={session?.id}
          savedUrl={editedUrl ?? ''}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
