import type { ProcedureTemplate } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import {
  describeTemplateReadiness,
  getRequirementTitle,
  getTemplateTitle,
  MAX_PROCEDURE_LABEL_LENGTH,
} from '@liasse/features';
import { Button, Card, Icon, Sheet, Stack, Text, TextField } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { REQUIREMENT_ICONS } from '../icons';

interface StartProcedureSheetProps {
  /** The sheet is open while this is set. */
  template: ProcedureTemplate | undefined;
  onStart: (label: string) => void;
  onClose: () => void;
}

export function StartProcedureSheet({
  template,
  onStart,
  onClose,
}: StartProcedureSheetProps): ReactElement {
  const { t } = useTranslation();
  const [labels, setLabels] = useState<Record<string, string>>({});
  const code = template?.code ?? '';
  const label = labels[code] ?? '';

  function submitLabel(): void {
    onStart(label);
    setLabels({});
  }

  return (
    <Sheet
      visible={template !== undefined}
      onClose={onClose}
      closeLabel={t('common.close')}
      title={template ? getTemplateTitle(template.code, t) : ''}
      subtitle={template && describeTemplateReadiness(template, t)}
      footer={<Button label={t('procedures.start.submit')} onPress={submitLabel} />}
    >
      <Card padded>
        {(['required', 'recommended'] as const).map((group) => {
          const requirements = template?.requirements.filter(
            ({ isRequired }) => isRequired === (group === 'required'),
          );
          if (!requirements?.length) return null;
          return (
            <Stack key={group} gap="sm">
              <Text variant="label" color="textMuted">
                {t(`procedures.start.${group}`)}
              </Text>
              {requirements.map((requirement) => (
                <Stack key={requirement.code} direction="row">
                  <Icon name={REQUIREMENT_ICONS[requirement.code]} size={18} color="textMuted" />
                  <Stack fill>
                    <Text variant="small">{getRequirementTitle(requirement, t)}</Text>
                  </Stack>
                </Stack>
              ))}
            </Stack>
          );
        })}
      </Card>
      <TextField
        label={t('procedures.start.label')}
        hint={t('procedures.start.labelHint')}
        value={label}
        onChangeText={(text) => setLabels({ ...labels, [code]: text })}
        maxLength={MAX_PROCEDURE_LABEL_LENGTH}
        returnKeyType="go"
        onSubmitEditing={submitLabel}
      />
    </Sheet>
  );
}
