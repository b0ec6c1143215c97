import type { ReactElement, ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { NextPageButton } from '../../../components/NextPageButton';
import { screenContentStyle } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import type { PagedQueryResult } from '../../../hooks/api/pagedQueryResult';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { studentsCopy } from '../../../i18n/students';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import type { StudentSection } from '../../../utils/studentSummary';
import { PermissionOffer } from '../../notifications/components/PermissionCard';
import { StudentRow } from './StudentRow';

interface StudentSectionsProps {
  sections: StudentSection[];
  summary: string;
  query: PagedQueryResult<unknown>;
  /** Shown when `sections` is empty and every page has been fetched. */
  emptyState: ReactElement;
}

/** The rows are virtualized, so each draws its own part of the section's card. */
export function StudentSections({
  sections,
  summary,
  query,
  emptyState,
}: StudentSectionsProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const hasRows = sections.length > 0;

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.error) {
      void query.fetchNextPage();
    }
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={student => student.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <SectionHeader title={studentsCopy[section.key]} variant="label" />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <View style={styles.divider} />}
          <StudentRow student={item} />
        </View>
      )}
      ListHeaderComponent={
        hasRows ? (
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        ) : null
      }
      ListHeaderComponentStyle={styles.summary}
      ListEmptyComponent={query.hasNextPage ? null : emptyState}
      ListFooterComponent={
        <>
          <NextPageButton query={query} />
          {hasRows && <PermissionOffer />}
        </>
      }
      ListFooterComponentStyle={styles.footer}
      onEndReached={handleEndReached}
      initialNumToRender={14}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: 0, paddingTop: 0 },
  summary: { paddingTop: spacing.xs },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: {
    overflow: 'hidden',
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
