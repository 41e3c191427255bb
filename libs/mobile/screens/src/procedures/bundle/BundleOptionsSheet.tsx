import type { BundleOptionsOutput, Procedure } from '@liasse/api-client';
import { isPendingWrite, useFormatters, useTranslation } from '@liasse/core';
import {
  BUNDLE_SIZE_LIMITS,
  describeBundleInputs,
  getOfferedSizeLimit,
  MAX_WATERMARK_LENGTH,
  useBuildBundle,
  useQueuedProcedureWrites,
  useQueuedUploads,
} from '@liasse/features';
import { Card, Notice, Section, SegmentedControl, Sheet, SwitchRow, TextField } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { OnlineButton } from '../../shared/onlineOnly';

interface OptionValues extends BundleOptionsOutput {
  hasWatermark: boolean;
  watermarkText: string;
}

interface BundleOptionsSheetProps {
  procedure: Procedure;
  visible: boolean;
  onClose: () => void;
  /** Called after `onClose`, once the server has accepted the job. */
  onRequested: () => void;
}

export function BundleOptionsSheet(props: BundleOptionsSheetProps): ReactElement {
  const { procedure, visible, onClose, onRequested } = props;
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const build = useBuildBundle(procedure.id);
  const writes = useQueuedProcedureWrites(procedure.id);
  const uploads = useQueuedUploads().filter(isPendingWrite);
  const hasQueuedInput =
    writes.length > 0 ||
    uploads.some(({ payload }) => payload.target?.procedureId === procedure.id);
  const [changes, setChanges] = useState<Partial<OptionValues>>({});
  const { bundleOptions, suggestedWatermarkText } = procedure;
  const values: OptionValues = {
    hasCoverPage: bundleOptions.hasCoverPage,
    hasWatermark: bundleOptions.watermarkText !== null,
    watermarkText: bundleOptions.watermarkText ?? suggestedWatermarkText,
    maxSizeBytes: getOfferedSizeLimit(bundleOptions.maxSizeBytes),
    ...changes,
  };
  const isWatermarkEmpty = values.hasWatermark && values.watermarkText.trim() === '';
  const updateValues = (update: Partial<OptionValues>): void =>
    setChanges({ ...changes, ...update });

  function requestBundle(): void {
    const { hasWatermark, watermarkText, ...options } = values;
    build.mutate(
      { ...options, watermarkText: hasWatermark ? watermarkText.trim() : null },
      {
        onSuccess: () => {
          onClose();
          setChanges({});
          onRequested();
        },
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      closeLabel={t('common.close')}
      title={t('procedures.bundle.build')}
      subtitle={describeBundleInputs(procedure, values.hasCoverPage, t)}
      footer={
        <>
          <ErrorNotice error={build.error} />
          {/* The server would build from the inputs that precede a queued edit or upload. */}
          {hasQueuedInput && (
            <Notice plain icon="cloud-upload" message={t('procedures.bundle.editsQueued')} />
          )}
          <OnlineButton
            label={t('procedures.bundle.build')}
            busy={build.isPending}
            disabled={isWatermarkEmpty || hasQueuedInput}
            onPress={requestBundle}
          />
        </>
      }
    >
      <Card>
        <SwitchRow
          icon="list-ordered"
          title={t('procedures.bundle.coverPage')}
          subtitle={t('procedures.bundle.coverPageHint')}
          value={values.hasCoverPage}
          onValueChange={(hasCoverPage) => updateValues({ hasCoverPage })}
        />
        <SwitchRow
          icon="stamp"
          title={t('procedures.bundle.watermark')}
          subtitle={t('procedures.bundle.watermarkHint')}
          value={values.hasWatermark}
          onValueChange={(hasWatermark) => updateValues({ hasWatermark })}
          footer={
            values.hasWatermark && (
              <TextField
                hideLabel
                label={t('procedures.bundle.watermarkText')}
                value={values.watermarkText}
                onChangeText={(watermarkText) => updateValues({ watermarkText })}
                maxLength={MAX_WATERMARK_LENGTH}
                returnKeyType="done"
                error={isWatermarkEmpty ? t('procedures.bundle.watermarkEmpty') : undefined}
              />
            )
          }
        />
      </Card>
      <Section title={t('procedures.bundle.maxSize')}>
        <SegmentedControl
          label={t('procedures.bundle.maxSize')}
          options={BUNDLE_SIZE_LIMITS.map((value) => ({ value, label: formatSize(value) }))}
          value={values.maxSizeBytes}
          onChange={(maxSizeBytes) => updateValues({ maxSizeBytes })}
        />
      </Section>
    </Sheet>
  );
}
