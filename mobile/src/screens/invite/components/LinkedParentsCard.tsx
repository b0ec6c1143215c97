import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ParentLink } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { QueryResult } from '../../../hooks/api/queryResult';
import { useParentLinks } from '../../../hooks/api/useInvites';
import { commonCopy } from '../../../i18n/common';
import { inviteCopy } from '../../../i18n/invite';
import { InboxRow } from '../../notifications/components/InboxRow';
import { ParentLinkRow } from './ParentLinkRow';

function getInviteHint({ data: links, error }: QueryResult<ParentLink[]>): string {
  if (!links) {
    return error ? inviteCopy.summary.loadFailed : commonCopy.loading;
  }
  return links.length > 0 ? inviteCopy.summary.manage : inviteCopy.summary.noParents;
}

export function LinkedParentsCard(): ReactNode {
  const navigation = useNavigation();
  const linksQuery = useParentLinks();
  return (
    <>
      <SectionHeader title={inviteCopy.summary.title} />
      <ListGroup>
        {linksQuery.data?.map(link => (
          <ParentLinkRow key={link.id} link={link} />
        ))}
        <ListRow
          title={inviteCopy.title}
          subtitle={getInviteHint(linksQuery)}
          leading={<IconTile icon="users-three" tone="primary" />}
          onPress={() => navigation.navigate('InviteParent')}
        />
        <InboxRow />
      </ListGroup>
    </>
  );
}
