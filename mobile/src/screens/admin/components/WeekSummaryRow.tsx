import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { WeekSummary } from '../../../api/generated';
import { StarShape } from '../../../components/art/StarShape';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { programmeCopy } from '../../../i18n/programme';
import { useTheme } from '../../../theme';
import { listMissingNames } from '../../../utils/weekPublication';

interface WeekSummaryRowProps {
  week: WeekSummary;
  variant?: 'plain' | 'card';
}

export function WeekSummaryRow({ week, variant }: WeekSummaryRowProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { number: weekNumber, published, waitingStudentCount } = week;
  const subtitleParts = [
    published ? programmeCopy.published : programmeCopy.draft,
    listMissingNames(week).length > 0 && programmeCopy.incomplete,
  ];
  return (
    <ListRow
      variant={variant}
      leading={
        <StarShape size={44} color={published ? colors.primary : colors.disabled}>
          <Text
            variant="bodyStrong"
            color={published ? 'onPrimary' : 'textSecondary'}
            allowFontScaling={false}
          >
            {weekNumber}
          </Text>
        </StarShape>
      }
      title={week.title || programmeCopy.untitled}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={
        waitingStudentCount > 0 ? (
          <Chip label={programmeCopy.formatShortWaitingCount(waitingStudentCount)} tone="orange" />
        ) : undefined
      }
      onPress={() => navigation.navigate('WeekEditor', { weekNumber })}
    />
  );
}
