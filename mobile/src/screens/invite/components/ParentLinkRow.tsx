import type { ReactNode } from 'react';
import type { ParentLink } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { inviteCopy } from '../../../i18n/invite';
import { formatDate } from '../../../utils/dateFormat';

interface ParentLinkRowProps {
  link: ParentLink;
  trailing?: ReactNode;
}

export function ParentLinkRow({ link, trailing }: ParentLinkRowProps): ReactNode {
  return (
    <ListRow
      title={link.parentName}
      subtitle={inviteCopy.formatLinkedSince(formatDate(link.createdAt, 'shortDayMonth'))}
      leading={<Avatar name={link.parentName} size={44} />}
      trailing={trailing}
    />
  );
}
