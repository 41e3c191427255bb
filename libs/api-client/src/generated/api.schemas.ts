/**
 * Generated from server/openapi.json by `npx orval`. Do not edit.
 */
export type Language = (typeof Language)[keyof typeof Language];

export const Language = {
  fr: 'fr',
  en: 'en',
} as const;

export type Plan = (typeof Plan)[keyof typeof Plan];

export const Plan = {
  free: 'free',
  trial: 'trial',
  premium: 'premium',
} as const;

export interface Account {
  id: string;
  email: string;
  fullName: string | null;
  language: Language;
  plan: Plan;
  trialEndsAt: string | null;
  storageUsedBytes: number;
  storageLimitBytes: number | null;
  connectionLimit: number | null;
  bankLimit: number | null;
  documentCount: number;
  isReminderNotificationEnabled: boolean;
  isDocumentNotificationEnabled: boolean;
  createdAt: string;
}

/**
 * An omitted or null field is unchanged. An empty `fullName` removes the name.
 */
export interface AccountUpdate {
  fullName?: string | null;
  language?: Language | null;
  isReminderNotificationEnabled?: boolean | null;
  isDocumentNotificationEnabled?: boolean | null;
}

/**
 * Member names are the attribute names in upper case; values are the API's names.
 */
export type DetectableField = (typeof DetectableField)[keyof typeof DetectableField];

export const DetectableField = {
  title: 'title',
  docType: 'docType',
  subtype: 'subtype',
  issuedAt: 'issuedAt',
  periodMonth: 'periodMonth',
  expiresAt: 'expiresAt',
} as const;

export type DocType = (typeof DocType)[keyof typeof DocType];

export const DocType = {
  payslip: 'payslip',
  phone_bill: 'phone_bill',
  certificate: 'certificate',
  tax: 'tax',
  proof_of_address: 'proof_of_address',
  id_document: 'id_document',
  bank_statement: 'bank_statement',
  other: 'other',
} as const;

export type Subtype = (typeof Subtype)[keyof typeof Subtype];

export const Subtype = {
  id_card: 'id_card',
  passport: 'passport',
  residence_permit: 'residence_permit',
  driving_licence: 'driving_licence',
  utility_bill: 'utility_bill',
  rent_receipt: 'rent_receipt',
  home_insurance: 'home_insurance',
  income_tax_notice: 'income_tax_notice',
  property_tax_notice: 'property_tax_notice',
  fiscal_stamp: 'fiscal_stamp',
  employment_contract: 'employment_contract',
  employer_certificate: 'employer_certificate',
  student_certificate: 'student_certificate',
  birth_certificate: 'birth_certificate',
} as const;

export type MediaType = (typeof MediaType)[keyof typeof MediaType];

export const MediaType = {
  'application/pdf': 'application/pdf',
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'image/heic': 'image/heic',
} as const;

export type DocumentSource = (typeof DocumentSource)[keyof typeof DocumentSource];

export const DocumentSource = {
  collected: 'collected',
  upload: 'upload',
  scan: 'scan',
  bundle: 'bundle',
} as const;

export type ProcessingState = (typeof ProcessingState)[keyof typeof ProcessingState];

export const ProcessingState = {
  pending: 'pending',
  ready: 'ready',
  failed: 'failed',
} as const;

export interface Document {
  id: string;
  connectionId: string | null;
  /** Empty when the document is in no folder. */
  folder: string;
  title: string;
  /** The name under which to save the original. */
  fileName: string;
  issuer: string | null;
  docType: DocType;
  subtype: Subtype | null;
  issuedAt: string | null;
  expiresAt: string | null;
  periodMonth: string | null;
  /** Fields read from the file, which the user has not set or confirmed. */
  detectedFields: DetectableField[];
  sizeBytes: number;
  mime: MediaType;
  sha256: string;
  source: DocumentSource;
  pageCount: number | null;
  isBundleable: boolean;
  isPasswordRequired: boolean;
  hasThumbnail: boolean;
  processingState: ProcessingState;
  createdAt: string;
}

/**
 * Apply `deletedIds`, then `items`. While `hasMore`, ask again from `revision`.
 */
export interface DocumentChanges {
  items: Document[];
  deletedIds: string[];
  revision: number;
  hasMore: boolean;
}

export interface DocumentPage {
  items: Document[];
  nextCursor: string | null;
}

export interface DocumentUnlock {
  /**
   * @minLength 1
   * @maxLength 256
   */
  password: string;
}

/**
 * An omitted field is unchanged, and null clears a field. A subtype implies its type.
 */
export interface DocumentUpdate {
  title?: string | null;
  folder?: string | null;
  connectionId?: string | null;
  docType?: DocType | null;
  subtype?: Subtype | null;
  issuedAt?: string | null;
  expiresAt?: string | null;
  periodMonth?: string | null;
}

export interface EmailRequest {
  /** @maxLength 254 */
  email: string;
}

export type ErrorCode = (typeof ErrorCode)[keyof typeof ErrorCode];

export const ErrorCode = {
  token_invalid: 'token_invalid',
  unauthorized: 'unauthorized',
  invalid_credentials: 'invalid_credentials',
  quota_connections: 'quota_connections',
  quota_banks: 'quota_banks',
  email_not_verified: 'email_not_verified',
  account_password_incorrect: 'account_password_incorrect',
  not_found: 'not_found',
  method_not_allowed: 'method_not_allowed',
  conflict: 'conflict',
  procedure_not_ready: 'procedure_not_ready',
  quota_storage: 'quota_storage',
  file_too_large: 'file_too_large',
  request_too_large: 'request_too_large',
  file_type_unsupported: 'file_type_unsupported',
  validation_failed: 'validation_failed',
  file_empty: 'file_empty',
  file_unreadable: 'file_unreadable',
  page_limit_exceeded: 'page_limit_exceeded',
  pixel_limit_exceeded: 'pixel_limit_exceeded',
  checksum_mismatch: 'checksum_mismatch',
  password_required: 'password_required',
  password_incorrect: 'password_incorrect',
  document_forbidden: 'document_forbidden',
  rate_limited: 'rate_limited',
  internal_error: 'internal_error',
  service_unavailable: 'service_unavailable',
} as const;

export type ErrorResponseDetails = { [key: string]: unknown };

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  details: ErrorResponseDetails;
}

export interface EventTicket {
  ticket: string;
}

export interface PasswordConfirmation {
  /**
   * @minLength 1
   * @maxLength 128
   */
  password: string;
}

export interface RefreshRequest {
  /**
   * @minLength 1
   * @maxLength 1000
   */
  refreshToken: string;
}

export interface SignInRequest {
  /** @maxLength 254 */
  email: string;
  /**
   * @minLength 1
   * @maxLength 128
   */
  password: string;
}

export interface SignUpRequest {
  /** @maxLength 254 */
  email: string;
  /**
   * @minLength 10
   * @maxLength 128
   */
  password: string;
  fullName?: string | null;
  /** Defaults to Accept-Language. */
  language?: Language | null;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface VerificationRequest {
  /**
   * @minLength 1
   * @maxLength 1000
   */
  token: string;
}

export type CheckHealth200 = { [key: string]: string };

export type UploadDocumentBodySource =
  (typeof UploadDocumentBodySource)[keyof typeof UploadDocumentBodySource];

export const UploadDocumentBodySource = {
  upload: 'upload',
  scan: 'scan',
} as const;

export type UploadDocumentBody = {
  file: (Blob | File)[];
  title?: string | null;
  folder?: string | null;
  connectionId?: string | null;
  docType?: DocType | null;
  subtype?: Subtype | null;
  issuedAt?: string | null;
  expiresAt?: string | null;
  periodMonth?: string | null;
  /** Client-generated; makes a retry harmless. */
  id?: string | null;
  source?: UploadDocumentBodySource;
  password?: string | null;
  /** Of the file, or comma-separated for a scan's pages. Checked on arrival. */
  sha256?: string | null;
  /** For a scan: each page's clockwise rotation in degrees, comma-separated. */
  rotations?: string | null;
};

export type ListDocumentsParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 1000
   */
  limit?: number;
};

export type ListDocumentChangesParams = {
  /** @minimum 0 */
  sinceRevision?: number;
  /**
   * @minimum 1
   * @maximum 1000
   */
  limit?: number;
};
