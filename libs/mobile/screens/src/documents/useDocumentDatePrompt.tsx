import type { Document } from '@liasse/api-client';
import {
  parseCalendarDate,
  toCalendarDate,
  useFormatters,
  useToday,
  useTranslation,
  type CalendarDate,
} from '@liasse/core';
import {
  extendIdCardExpiry,
  getLatestIssueDate,
  needsIdCardQuestion,
  useUpdateDocument,
} from '@liasse/features';
import { Card, ListRow, Sheet, Text } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { DateTimeSheet, type DateTimeSheetProps } from '../shared/DateTimeSheet';

export type DocumentDateField = 'issuedAt' | 'expiresAt';

interface DateRequest {
  document: Document;
  field: DocumentDateField;
}

interface DocumentDatePrompt {
  /** Opens the date picker and queues the edit, after the ID card question where it applies. */
  promptForDate: (document: Document, field: DocumentDateField) => void;
  /** For a document that `hasOpenIdCardQuestion`. */
  askIdCardQuestion: (document: Document) => void;
  /** Render it in the screen. */
  datePrompt: ReactElement;
}

export function useDocumentDatePrompt(): DocumentDatePrompt {
  const { t } = useTranslation();
  const today = useToday();
  const updateDocument = useUpdateDocument();
  const [request, setRequest] = useState<DateRequest>();
  const [question, setQuestion] = useState<{ document: Document; expiry: CalendarDate }>();

  function confirmDate(date: Date): void {
    if (!request) return;
    const { document, field } = request;
    const value = toCalendarDate(date);
    if (field === 'expiresAt' && needsIdCardQuestion(document, value)) {
      setQuestion({ document, expiry: value });
    } else {
      updateDocument(document, { [field]: value });
    }
  }

  function answerQuestion(expiresAt: CalendarDate): void {
    if (question) updateDocument(question.document, { expiresAt });
    setQuestion(undefined);
  }

  return {
    promptForDate: (document, field) => setRequest({ document, field }),
    askIdCardQuestion: (document) =>
      setQuestion(document.expiresAt ? { document, expiry: document.expiresAt } : undefined),
    datePrompt: (
      <>
        <DateTimeSheet
          visible={request !== undefined}
          onClose={() => setRequest(undefined)}
          title={t(`documents.fields.${request?.field ?? 'issuedAt'}`)}
          mode="date"
          {...(request ? getPickerDates(request, today) : { value: parseCalendarDate(today) })}
          onConfirm={confirmDate}
        />
        <Sheet
          visible={question !== undefined}
          onClose={() => setQuestion(undefined)}
          title={t('documents.idCard.question')}
          closeLabel={t('common.close')}
        >
          {question && <IdCardAnswers printedExpiry={question.expiry} onAnswer={answerQuestion} />}
        </Sheet>
      </>
    ),
  };
}

function getPickerDates(
  { document, field }: DateRequest,
  today: CalendarDate,
): Pick<DateTimeSheetProps, 'value' | 'minimumDate' | 'maximumDate'> {
  const { issuedAt, expiresAt } = document;
  if (field === 'expiresAt') {
    const minimumDate = issuedAt ? parseCalendarDate(issuedAt) : undefined;
    return { value: parseCalendarDate(expiresAt ?? today), minimumDate };
  }
  const maximumDate = parseCalendarDate(getLatestIssueDate(document, today));
  return { value: issuedAt ? parseCalendarDate(issuedAt) : maximumDate, maximumDate };
}

interface IdCardAnswersProps {
  printedExpiry: CalendarDate;
  onAnswer: (expiresAt: CalendarDate) => void;
}

function IdCardAnswers({ printedExpiry, onAnswer }: IdCardAnswersProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const extendedExpiry = extendIdCardExpiry(printedExpiry);

  return (
    <>
      <Text variant="small" color="textMuted">
        {t('documents.idCard.explanation')}
      </Text>
      <Card>
        <ListRow
          icon="calendar-plus"
          title={t('documents.idCard.yes')}
          subtitle={t('documents.idCard.extended', { date: formatDate(extendedExpiry, 'long') })}
          chevron
          onPress={() => onAnswer(extendedExpiry)}
        />
        <ListRow
          icon="calendar"
          title={t('documents.idCard.no')}
          subtitle={t('documents.idCard.unchanged', { date: formatDate(printedExpiry, 'long') })}
          chevron
          onPress={() => onAnswer(printedExpiry)}
        />
      </Card>
    </>
  );
}
