import type { Document } from '@liasse/api-client';
import { useToday, useTranslation } from '@liasse/core';
import { getLatestIssueDate, useUpdateDocument } from '@liasse/features';
import { Button, Stack } from '@liasse/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface IssueDateButtonsProps {
  document: Document;
  compact?: boolean;
  onPickDate: () => void;
}

export function IssueDateButtons(props: IssueDateButtonsProps): ReactElement {
  const { document, compact, onPickDate } = props;
  const { t } = useTranslation();
  const today = useToday();
  const updateDocument = useUpdateDocument();

  return (
    <Stack direction="row" gap="sm" wrap>
      {getLatestIssueDate(document, today) === today && (
        <Button
          compact={compact}
          variant="secondary"
          label={t('procedures.row.today')}
          onPress={() => updateDocument(document, { issuedAt: today })}
          style={styles.button}
        />
      )}
      <Button
        compact={compact}
        icon="calendar"
        label={t('procedures.row.pickDate')}
        onPress={onPickDate}
        style={styles.button}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
