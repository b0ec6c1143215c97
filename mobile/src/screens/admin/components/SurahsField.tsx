import { MAX_SURAHS_PER_WEEK } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import type { Content } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { FieldGroup } from '../../../components/FieldGroup';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { overviewEditorCopy, weekEditorCopy } from '../../../i18n/programme';
import { listSurahOptions, selectSurahOptions } from '../../../utils/contentOptions';
import { ContentPickerSheet } from './ContentPickerSheet';

interface SurahsFieldProps {
  content: Content;
  surahIds: number[];
  error?: string;
  onChange: (surahIds: number[]) => void;
}

export function SurahsField({ content, surahIds, error, onChange }: SurahsFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FieldGroup label={weekEditorCopy.surahs} error={error}>
      {selectSurahOptions(content, surahIds).map(({ value, title, subtitle }) => (
        <ListRow
          key={value}
          variant="card"
          leading={<IconTile {...TOOL_APPEARANCE.quran} />}
          title={title}
          subtitle={subtitle}
          trailing={
            <IconButton
              icon="x"
              label={overviewEditorCopy.formatRemove(title)}
              onPress={() => onChange(surahIds.filter(surahId => surahId !== value))}
            />
          }
        />
      ))}
      {surahIds.length < MAX_SURAHS_PER_WEEK ? (
        <Button
          label={overviewEditorCopy.addSurah}
          icon="plus"
          variant="secondary"
          size="small"
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {overviewEditorCopy.surahLimit}
        </Text>
      )}
      {isPickerOpen && (
        <ContentPickerSheet
          title={overviewEditorCopy.addSurah}
          options={listSurahOptions(content).filter(option => !surahIds.includes(option.value))}
          onSelect={surahId => onChange([...surahIds, surahId])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldGroup>
  );
}
