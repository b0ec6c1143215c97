import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { PrivacyNote } from '../../components/PrivacyNote';
import { QueryState } from '../../components/QueryState';
import { SceneIntro } from '../../components/SceneIntro';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useInviteOverview } from '../../hooks/api/useInvites';
import { inviteCopy } from '../../i18n/invite';
import { PermissionCard } from '../notifications/components/PermissionCard';
import { FamilyPalmsArt } from '../parent/art/FamilyPalmsArt';
import { ParentViewCard } from '../parent/components/ParentViewCard';
import { InviteCodeList } from './components/InviteCodeList';
import { ParentLinkRow } from './components/ParentLinkRow';
import { UnlinkButton } from './components/UnlinkButton';

export function InviteParentScreen(): ReactNode {
  const overviewQuery = useInviteOverview();
  return (
    <Screen header={<Header title={inviteCopy.title} />} onRefresh={overviewQuery.refetch}>
      <QueryState query={overviewQuery} skeleton={<Skeleton blocks={[140, 54, 64, 210]} />}>
        {({ inviteCodes, parentLinks, parentView }) => (
          <>
            <SceneIntro {...inviteCopy.intro} art={FamilyPalmsArt} />
            <InviteCodeList inviteCodes={inviteCodes} />
            {parentLinks.length > 0 && (
              <>
                <SectionHeader title={inviteCopy.linkedParents} />
                <ListGroup>
                  {parentLinks.map(link => (
                    <ParentLinkRow
                      key={link.id}
                      link={link}
                      trailing={<UnlinkButton link={link} />}
                    />
                  ))}
                </ListGroup>
                <PermissionCard />
              </>
            )}
            <SectionHeader title={inviteCopy.previewTitle} />
            <ParentViewCard parentView={parentView} />
            <PrivacyNote message={inviteCopy.privacyNote} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
