import type { ShareCreation } from '@liasse/api-client';
import {
  ApiError,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type Cryptography,
} from '@liasse/core';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { z } from 'zod';
import { emailSchema } from '../auth/schemas';

const MAX_VALIDITY_MS = 90 * millisecondsInDay;
const MAX_DOCUMENT_COUNT = 100;
const RANDOM_CODE_LENGTH = 6;

export const SHARE_VALIDITIES = ['1', '7', '30', 'custom'] as const;

const fieldsSchema = z.object({
  documentIds: z
    .array(z.string())
    .min(1, 'shares.composer.documentsRequired')
    .max(MAX_DOCUMENT_COUNT, 'shares.composer.tooManyDocuments'),
  mode: z.enum(['link', 'contact']),
  channel: z.enum(['email', 'sms']),
  email: z.string().trim(),
  phoneNumber: z.string().trim(),
  validity: z.enum(SHARE_VALIDITIES),
  lastDay: z.string().nullable(),
  hasCode: z.boolean(),
  code: z.string().overwrite((code) => code.replace(/\s/g, '')),
});

export type ShareFormValues = z.infer<typeof fieldsSchema>;

/** A hidden field keeps its text, and is not checked. The server alone parses phone numbers. */
export const shareFormSchema = fieldsSchema.superRefine((values, context) => {
  function addError(name: keyof ShareFormValues, message: string): void {
    context.addIssue({ code: 'custom', path: [name], message });
  }

  if (values.mode === 'contact' && values.channel === 'email') {
    const issue = emailSchema.safeParse(values.email).error?.issues[0];
    if (issue) addError('email', issue.message);
  }
  if (values.mode === 'contact' && values.channel === 'sms' && !values.phoneNumber) {
    addError('phoneNumber', 'common.form.required');
  }
  if (values.validity === 'custom' && !values.lastDay) {
    addError('lastDay', 'shares.composer.lastDayRequired');
  }
  if (values.hasCode && !/^\d{4,8}$/.test(values.code)) {
    addError('code', 'shares.composer.codeInvalid');
  }
});

export function createShareCode(cryptography: Cryptography): string {
  const randomNumber = parseInt(cryptography.createRandomHex(6), 16);
  return String(randomNumber % 10 ** RANDOM_CODE_LENGTH).padStart(RANDOM_CODE_LENGTH, '0');
}

export function createShareFormDefaults(documentIds: string[], code: string): ShareFormValues {
  return {
    documentIds,
    mode: 'link',
    channel: 'email',
    email: '',
    phoneNumber: '',
    validity: '7',
    lastDay: null,
    hasCode: true,
    code,
  };
}

export function getShareDayRange(
  currentTime: number,
): Record<'minimumDate' | 'maximumDate', CalendarDate> {
  return {
    minimumDate: toCalendarDate(new Date(currentTime)),
    maximumDate: toCalendarDate(new Date(currentTime + MAX_VALIDITY_MS)),
  };
}

/** A custom validity lasts through `lastDay` in the phone's time zone, up to the 90-day limit. */
export function getShareExpiryTime(
  { validity, lastDay }: Pick<ShareFormValues, 'validity' | 'lastDay'>,
  currentTime: number,
): number {
  if (validity !== 'custom') return currentTime + Number(validity) * millisecondsInDay;
  const endTime = endOfDay(lastDay ? parseCalendarDate(lastDay) : currentTime).getTime();
  return Math.min(endTime, currentTime + MAX_VALIDITY_MS);
}

export function buildShareCreation(values: ShareFormValues, currentTime: number): ShareCreation {
  const isContact = values.mode === 'contact';
  const recipient = values.channel === 'email' ? values.email : values.phoneNumber;
  return {
    docIds: values.documentIds,
    mode: values.mode,
    channel: isContact ? values.channel : 'link_only',
    recipient: isContact ? recipient : null,
    code: values.hasCode ? values.code : null,
    expiresAt: new Date(getShareExpiryTime(values, currentTime)).toISOString(),
  };
}

const refusedFieldsSchema = z.array(z.object({ name: z.string() })).catch([]);

/** The form field that the server refused and its message's key, or null for any other error. */
export function getShareFieldError(
  error: unknown,
  channel: ShareFormValues['channel'],
): { name: keyof ShareFormValues; message: string } | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code === 'password_required') {
    return { name: 'documentIds', message: 'shares.composer.documentLocked' };
  }
  if (error.code === 'not_found') {
    return { name: 'documentIds', message: 'shares.composer.documentMissing' };
  }
  const names = refusedFieldsSchema.parse(error.details.fields).map(({ name }) => name);
  if (names.includes('expiresAt')) {
    return { name: 'validity', message: 'shares.composer.expiryInvalid' };
  }
  if (!names.includes('recipient')) return null;
  return channel === 'email'
    ? { name: 'email', message: 'auth.emailInvalid' }
    : { name: 'phoneNumber', message: 'shares.composer.phoneNumberInvalid' };
}
