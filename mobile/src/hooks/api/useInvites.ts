import { useQuery, type QueryClient } from '@tanstack/react-query';
import {
  createInviteCode,
  deleteParentLink,
  getParentView,
  listInviteCodes,
  listParentLinks,
  revokeInviteCode,
  type InviteCode,
  type ParentLink,
  type ParentView,
} from '../../api/generated';
import { useAccount } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useSubmission, type Submission } from './useSubmission';

const INVITE_CODES_QUERY_KEY = ['inviteCodes'];
const PARENT_LINKS_QUERY_KEY = ['parentLinks'];
const PARENT_VIEW_QUERY_KEY = ['parentView'];

interface InviteOverview {
  inviteCodes: InviteCode[];
  parentLinks: ParentLink[];
  parentView: ParentView;
}

function updateCachedList<Item>(
  queryClient: QueryClient,
  queryKey: string[],
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueryData<Item[]>(queryKey, (items = []) => updateItems(items));
  void queryClient.invalidateQueries({ queryKey });
}

export function useParentLinks(): QueryResult<ParentLink[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: PARENT_LINKS_QUERY_KEY,
    queryFn: async () => (await listParentLinks({ client })).data,
  });
}

export function useInviteOverview(): QueryResult<InviteOverview> {
  const { client } = useAccount();
  const linksQuery = useParentLinks();
  const codesQuery = useQuery({
    queryKey: INVITE_CODES_QUERY_KEY,
    queryFn: async () => (await listInviteCodes({ client })).data,
  });
  const viewQuery = useQuery({
    queryKey: PARENT_VIEW_QUERY_KEY,
    queryFn: async () => (await getParentView({ client })).data,
  });
  const parentLinks = linksQuery.data;
  const inviteCodes = codesQuery.data;
  const parentView = viewQuery.data;
  return {
    data: inviteCodes && parentLinks && parentView && { inviteCodes, parentLinks, parentView },
    error: codesQuery.error ?? linksQuery.error ?? viewQuery.error,
    refetch: () => Promise.all([codesQuery.refetch(), linksQuery.refetch(), viewQuery.refetch()]),
  };
}

export function useCreateInviteCode(): Submission<undefined> {
  const { client, queryClient } = useAccount();
  return useSubmission(async () => {
    const { data: inviteCode } = await createInviteCode({ client });
    updateCachedList<InviteCode>(queryClient, INVITE_CODES_QUERY_KEY, inviteCodes => [
      ...inviteCodes.filter(({ code }) => code !== inviteCode.code),
      inviteCode,
    ]);
  });
}

export function useRevokeInviteCode(): Submission<string> {
  const { client, queryClient } = useAccount();
  return useSubmission(async (code: string) => {
    await revokeInviteCode({ client, path: { code } });
    updateCachedList<InviteCode>(queryClient, INVITE_CODES_QUERY_KEY, inviteCodes =>
      inviteCodes.filter(inviteCode => inviteCode.code !== code),
    );
  });
}

export function useDeleteParentLink(): Submission<string> {
  const { client, queryClient } = useAccount();
  return useSubmission(async (linkId: string) => {
    await deleteParentLink({ client, path: { linkId } });
    updateCachedList<ParentLink>(queryClient, PARENT_LINKS_QUERY_KEY, links =>
      links.filter(link => link.id !== linkId),
    );
  });
}
