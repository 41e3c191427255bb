import type { AppErrorCode } from '../../http/apiError';

export const errors = {
  network: 'Liasse can’t be reached. Check your connection and try again.',
  timeout: 'Liasse is taking too long to answer. Try again.',
  cancelled: 'The transfer was cancelled.',
  server_unavailable: 'Liasse is unavailable for the moment. Try again in a few minutes.',
  unexpected: 'Something went wrong. Try again.',

  token_invalid: 'This link has expired or has already been used.',
  unauthorized: 'Your session has ended. Sign in again.',
  invalid_credentials: 'The e-mail or the password is incorrect.',
  email_not_verified: 'Confirm your e-mail address first, with the link we sent you.',
  account_password_incorrect: 'This password is incorrect.',

  quota_connections: 'The free plan collects from 5 organizations, plus partners.',
  quota_banks: 'The free plan monitors 1 bank.',
  quota_storage: 'Your safe is full. Delete documents or upgrade to Premium.',

  receipt_invalid: 'The store couldn’t confirm this purchase.',
  receipt_other_account: 'This subscription belongs to another Liasse account.',
  subscription_inactive: 'This subscription has ended.',
  trial_already_used:
    'You have already had your free month. Premium starts with your first payment.',
  store_not_configured: 'Purchases from this store can’t be confirmed for the moment.',

  file_too_large: 'This file is larger than 50 MB.',
  file_type_unsupported: 'This format isn’t accepted. Use a PDF, JPEG, PNG or HEIC file.',
  file_empty: 'This file is empty.',
  file_unreadable: 'This file is damaged or incomplete.',
  page_limit_exceeded: 'This document has too many pages.',
  pixel_limit_exceeded: 'This image’s dimensions are too large.',
  local_file_missing: 'This file is no longer on your phone. Add it again.',
  checksum_mismatch: 'The file was altered on the way. Send it again.',
  password_required: 'This PDF is protected by a password.',
  password_incorrect: 'This password doesn’t open the PDF.',

  date_in_future: 'The issue date can’t be after today.',
  period_in_future: 'This period is too far ahead for this document.',
  expiry_before_issue: 'The expiry date can’t be before the issue date.',
  issue_after_expiry: 'The issue date can’t be after the expiry date.',

  procedure_not_ready: 'Some required documents are still missing.',
  document_forbidden: 'This document can’t be part of this file.',

  not_found: 'This item no longer exists.',
  conflict: 'This item has changed in the meantime. Try again.',
  validation_failed: 'Some of the information isn’t valid. Check it and try again.',
  request_too_large: 'This is too much to send at once.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  method_not_allowed: 'Update Liasse to do this.',
  internal_error: 'Something went wrong on our side. Try again.',
  service_unavailable: 'Liasse is unavailable for the moment. Try again in a few minutes.',
} satisfies Record<AppErrorCode, string>;
