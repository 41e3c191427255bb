import { useFormatters, useTranslation } from '@liasse/core';
import {
  capitalizeText,
  createConfirmationEdit,
  getConfirmableFields,
  hasOpenIdCardQuestion,
  useRefusedDate,
  type LibraryDocument,
} from '@liasse/features';
import {
  Button,
  Chip,
  ChipRow,
  createThemedStyles,
  Heading,
  Icon,
  Notice,
  Stack,
  Text,
  useHaptics,
  useIsLargeText,
  type Action,
} from '@liasse/ui';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { FIELD_ICONS } from './fieldIcons';
import type { FieldEditor } from './useFieldEditor';
import { getFileSummary, getMatchingFields, type FieldValue } from './viewerModel';

/** With large text the header scrolls, so that the page keeps part of the screen. */
const MAX_HEIGHT_FRACTION = 0.42;

interface ViewerHeaderProps {
  document: LibraryDocument;
  editor: FieldEditor;
}

export function ViewerHeader({ document, editor }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const isLargeText = useIsLargeText();
  const isReading = document.processingState === 'pending' && !document.isPasswordRequired;
  const refusedDate = useRefusedDate(document.id);
  const fields = isReading ? [] : getMatchingFields(document, t, formatters);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.header, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      <Stack gap="none">
        <Heading level={1} numberOfLines={2}>
          {document.title}
        </Heading>
        <Text variant="caption" color="textMuted">
          {getFileSummary(document, t, formatters)}
        </Text>
      </Stack>
      {fields.length > 0 && (
        <ChipRow wrap={!isLargeText}>
          {fields.map((value) => (
            <FieldChip
              key={value.field}
              {...value}
              isRefused={value.field === refusedDate?.field}
              onPress={() => editor.editField(value.field)}
            />
          ))}
        </ChipRow>
      )}
      {refusedDate && <Notice tone="error" message={t(`errors.${refusedDate.errorCode}`)} />}
      {isReading ? (
        <Notice plain tone="primary" icon="sparkles" message={t('documents.viewer.reading')} />
      ) : (
        <ReviewPrompt document={document} editor={editor} />
      )}
    </ScrollView>
  );
}

interface FieldChipProps extends FieldValue, Pick<Action, 'onPress'> {
  isRefused: boolean;
}

function FieldChip(props: FieldChipProps): ReactElement {
  const { field, text, isDetected, isRefused, onPress } = props;
  const { t } = useTranslation();
  const fieldLabel = t(`documents.fields.${field}`);
  const valueLabel = field === 'expiresAt' ? t('documents.viewer.expiry', { date: text }) : text;
  const valueIcon = isDetected ? 'sparkles' : FIELD_ICONS[field];
  const valueTone = isDetected ? 'primary' : 'neutral';
  const names = [fieldLabel, text, isDetected && t('documents.detected')];

  return (
    <Chip
      icon={text === null ? 'plus' : valueIcon}
      tone={isRefused ? 'error' : valueTone}
      label={capitalizeText((text && valueLabel) ?? fieldLabel)}
      accessibilityLabel={names.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

/** The one thing, if any, that the user should know or check about the document's values. */
function ReviewPrompt({ document, editor }: ViewerHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const playHaptic = useHaptics();

  function confirmValues(): void {
    editor.saveEdit(createConfirmationEdit(document));
    playHaptic?.('success');
  }

  if (document.processingState === 'failed') {
    return <Notice tone="warning" message={t('documents.viewer.failed')} />;
  }
  if (hasOpenIdCardQuestion(document)) {
    return (
      <PromptRow
        icon="id-card"
        message={t('documents.idCard.prompt')}
        action={{ label: t('documents.idCard.check'), onPress: editor.askIdCardQuestion }}
      />
    );
  }
  if (getConfirmableFields(document).length === 0) return null;
  return (
    <PromptRow
      icon="sparkles"
      message={t('documents.viewer.detectedHint')}
      action={{ label: t('documents.viewer.confirm'), onPress: confirmValues }}
    />
  );
}

interface PromptRowProps {
  icon: 'id-card' | 'sparkles';
  message: string;
  action: Action;
}

function PromptRow({ icon, message, action }: PromptRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Stack direction={isLargeText ? 'column' : 'row'} gap="sm">
      {!isLargeText && <Icon name={icon} size={18} color="primary" />}
      <Stack fill={!isLargeText}>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Stack>
      <Button compact {...action} />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
