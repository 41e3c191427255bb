/**
 * Generated from server/openapi.json by `npx orval`. Do not edit.
 */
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

/**
 * A null `subtype` means a document of `docType` that has no subtype.
 */
export interface AcceptedType {
  docType: DocType;
  subtype: Subtype | null;
}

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

export type Store = (typeof Store)[keyof typeof Store];

export const Store = {
  app_store: 'app_store',
  google_play: 'google_play',
} as const;

export interface ActiveSubscription {
  store: Store;
  productId: string;
  endsAt: string;
  isRenewing: boolean;
}

export interface Account {
  id: string;
  email: string;
  fullName: string | null;
  language: Language;
  plan: Plan;
  trialEndsAt: string | null;
  subscription: ActiveSubscription | null;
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

export type AuditAction = (typeof AuditAction)[keyof typeof AuditAction];

export const AuditAction = {
  signed_in: 'signed_in',
  sign_in_failed: 'sign_in_failed',
  signed_out: 'signed_out',
  session_revoked: 'session_revoked',
  password_changed: 'password_changed',
  account_updated: 'account_updated',
  plan_changed: 'plan_changed',
  data_exported: 'data_exported',
  document_added: 'document_added',
  document_collected: 'document_collected',
  document_viewed: 'document_viewed',
  document_downloaded: 'document_downloaded',
  document_updated: 'document_updated',
  document_deleted: 'document_deleted',
  procedure_started: 'procedure_started',
  procedure_updated: 'procedure_updated',
  procedure_deleted: 'procedure_deleted',
  bundle_built: 'bundle_built',
  task_created: 'task_created',
  task_updated: 'task_updated',
  task_deleted: 'task_deleted',
  share_created: 'share_created',
  share_viewed: 'share_viewed',
  share_downloaded: 'share_downloaded',
  share_code_rejected: 'share_code_rejected',
  share_revoked: 'share_revoked',
  organization_connected: 'organization_connected',
  organization_updated: 'organization_updated',
  organization_disconnected: 'organization_disconnected',
} as const;

export interface ActivityEntry {
  id: string;
  action: AuditAction;
  /** A record's id; the new plan for `plan_changed`. */
  targetId: string | null;
  targetName: string | null;
  createdAt: string;
}

export interface ActivityPage {
  items: ActivityEntry[];
  nextCursor: string | null;
}

export interface BankMonitor {
  id: string;
  connectionId: string;
  accountLabel: string;
  ibanMasked: string | null;
  /** @pattern ^(?!^[-+.]*$)[+-]?0*\d*\.?\d*$ */
  balance: string;
  currency: string;
  updatedAt: string;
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
  userId: string;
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
  /** The API path of the original. Its key in the object store is never returned. */
  storagePath: string;
  sha256: string;
  source: DocumentSource;
  pageCount: number | null;
  isBundleable: boolean;
  isPasswordRequired: boolean;
  hasThumbnail: boolean;
  processingState: ProcessingState;
  createdAt: string;
}

export interface BundleOptionsOutput {
  hasCoverPage: boolean;
  /** Null or empty for none. When omitted, the template's default. */
  watermarkText: string | null;
  /**
   * @maximum 50000000
   * @exclusiveMinimum 0
   */
  maxSizeBytes: number;
}

export type RequirementCode = (typeof RequirementCode)[keyof typeof RequirementCode];

export const RequirementCode = {
  identity: 'identity',
  proof_of_address: 'proof_of_address',
  fiscal_stamp: 'fiscal_stamp',
  rent_receipts: 'rent_receipts',
  payslips: 'payslips',
  tax_notice: 'tax_notice',
  bank_statements: 'bank_statements',
  employment: 'employment',
} as const;

export interface BuiltBundle {
  document: Document;
  options: BundleOptionsOutput;
  validUntil: string | null;
  limitingRequirementCode: RequirementCode | null;
}

export type BundleErrorCode = (typeof BundleErrorCode)[keyof typeof BundleErrorCode];

export const BundleErrorCode = {
  document_not_bundleable: 'document_not_bundleable',
  bundle_too_large: 'bundle_too_large',
  quota_storage: 'quota_storage',
  procedure_not_ready: 'procedure_not_ready',
  internal_error: 'internal_error',
} as const;

export type BundleJobState = (typeof BundleJobState)[keyof typeof BundleJobState];

export const BundleJobState = {
  queued: 'queued',
  running: 'running',
  succeeded: 'succeeded',
  failed: 'failed',
} as const;

export interface BundleJob {
  state: BundleJobState;
  progressPercent: number;
  errorCode: BundleErrorCode | null;
  /** With `document_not_bundleable`. */
  failedDocId: string | null;
  /** With `bundle_too_large`. */
  smallestSizeBytes: number | null;
}

export interface BundleOptionsInput {
  hasCoverPage?: boolean;
  /** Null or empty for none. When omitted, the template's default. */
  watermarkText?: string | null;
  /**
   * @maximum 50000000
   * @exclusiveMinimum 0
   */
  maxSizeBytes?: number;
}

export type Universe = (typeof Universe)[keyof typeof Universe];

export const Universe = {
  finances: 'finances',
  housing: 'housing',
  telecoms: 'telecoms',
  taxes: 'taxes',
  insurance: 'insurance',
  energy: 'energy',
  transport: 'transport',
  shopping: 'shopping',
  health: 'health',
  work: 'work',
  other: 'other',
} as const;

export type ConnectorKind = (typeof ConnectorKind)[keyof typeof ConnectorKind];

export const ConnectorKind = {
  credentials: 'credentials',
  oauth: 'oauth',
  bank: 'bank',
  manual: 'manual',
} as const;

export type ConnectionState = (typeof ConnectionState)[keyof typeof ConnectionState];

export const ConnectionState = {
  connecting: 'connecting',
  active: 'active',
  needs_action: 'needs_action',
  error: 'error',
  disconnected: 'disconnected',
  manual: 'manual',
} as const;

export type ConnectionErrorCode = (typeof ConnectionErrorCode)[keyof typeof ConnectionErrorCode];

export const ConnectionErrorCode = {
  credentials_rejected: 'credentials_rejected',
  consent_expired: 'consent_expired',
  consent_not_given: 'consent_not_given',
  storage_full: 'storage_full',
  plan_limit: 'plan_limit',
  provider_unavailable: 'provider_unavailable',
} as const;

/**
 * Open `authorizationUrl`, and intercept the navigation to `redirectUri`.
 */
export interface ConsentRequest {
  authorizationUrl: string;
  redirectUri: string;
}

export interface Connection {
  id: string;
  userId: string;
  orgId: string;
  orgName: string;
  monogram: string;
  universe: Universe;
  connectorKind: ConnectorKind;
  isPartner: boolean;
  countsTowardQuota: boolean;
  state: ConnectionState;
  lastError: ConnectionErrorCode | null;
  /** A sync is queued or running. */
  isSyncing: boolean;
  /** Whether the state allows a sync on demand. */
  canSync: boolean;
  /** The end of the last successful sync. */
  lastSyncAt: string | null;
  nextSyncAt: string | null;
  /** Set while consent is awaited. */
  consentRequest: ConsentRequest | null;
  consentExpiresAt: string | null;
  documentCount: number;
  lastDocumentDate: string | null;
  unseenDocumentIds: string[];
  /** Files that the last sync could not store. */
  skippedDocumentCount: number;
  bankAccounts: BankMonitor[];
  createdAt: string;
}

export interface LoginCredentials {
  /**
   * @minLength 1
   * @maxLength 200
   */
  identifier: string;
  /**
   * @minLength 1
   * @maxLength 256
   */
  password: string;
}

export interface ConnectionCreation {
  credentials?: LoginCredentials | null;
  /** @maxLength 64 */
  orgId: string;
}

/**
 * To compare with the account's `connectionLimit` and `bankLimit`.
 */
export interface ConnectionUsage {
  connectionCount: number;
  bankCount: number;
}

export interface ConnectionPage {
  items: Connection[];
  nextCursor: string | null;
  usage: ConnectionUsage;
}

/**
 * The redirect's query parameters.
 */
export interface ConsentResponse {
  /** @maxLength 200 */
  state: string;
  /** Omitted when consent is denied. */
  code?: string | null;
}

export type CredentialFieldName = (typeof CredentialFieldName)[keyof typeof CredentialFieldName];

export const CredentialFieldName = {
  identifier: 'identifier',
  password: 'password',
} as const;

export interface CredentialLabel {
  fr: string;
  en: string;
}

export type InputMode = (typeof InputMode)[keyof typeof InputMode];

export const InputMode = {
  text: 'text',
  email: 'email',
  numeric: 'numeric',
} as const;

export interface CredentialField {
  name: CredentialFieldName;
  label: CredentialLabel;
  inputMode: InputMode;
}

export interface Disconnection {
  shouldDeleteDocuments?: boolean;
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
  /** At most today, in Paris. */
  issuedAt?: string | null;
  /** Not before issuedAt. */
  expiresAt?: string | null;
  /** At most next month; this month for a pay slip or a bank statement. */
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
  receipt_other_account: 'receipt_other_account',
  subscription_inactive: 'subscription_inactive',
  trial_already_used: 'trial_already_used',
  store_not_configured: 'store_not_configured',
  quota_storage: 'quota_storage',
  file_too_large: 'file_too_large',
  request_too_large: 'request_too_large',
  file_type_unsupported: 'file_type_unsupported',
  validation_failed: 'validation_failed',
  receipt_invalid: 'receipt_invalid',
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

export interface ExportedDocument {
  id: string;
  userId: string;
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
  /** The API path of the original. Its key in the object store is never returned. */
  storagePath: string;
  sha256: string;
  source: DocumentSource;
  pageCount: number | null;
  isBundleable: boolean;
  isPasswordRequired: boolean;
  hasThumbnail: boolean;
  processingState: ProcessingState;
  createdAt: string;
  /** Of the original, relative to the root of the archive. */
  path: string;
}

export interface ExportedConnection {
  id: string;
  orgId: string;
  orgName: string;
  universe: Universe;
  state: ConnectionState;
  lastSyncAt: string | null;
  bankAccounts: BankMonitor[];
  createdAt: string;
}

export interface InfoEntry {
  id: string;
  connectionId: string;
  label: string;
  value: string;
  createdAt: string;
}

export type TemplateCode = (typeof TemplateCode)[keyof typeof TemplateCode];

export const TemplateCode = {
  id_card_renewal: 'id_card_renewal',
  passport_renewal: 'passport_renewal',
  power_of_attorney: 'power_of_attorney',
  rental_file: 'rental_file',
  loan_file: 'loan_file',
} as const;

export type ProcedureState = (typeof ProcedureState)[keyof typeof ProcedureState];

export const ProcedureState = {
  draft: 'draft',
  ready: 'ready',
  bundled: 'bundled',
  closed: 'closed',
} as const;

/**
 * Counts required requirements. A skipped one is satisfied.
 */
export interface Readiness {
  requiredCount: number;
  satisfiedCount: number;
  missingCount: number;
}

export type PeriodUnit = (typeof PeriodUnit)[keyof typeof PeriodUnit];

export const PeriodUnit = {
  month: 'month',
  year: 'year',
} as const;

export interface RequirementSeries {
  unit: PeriodUnit;
  periodCount: number;
}

export type RequirementStatus = (typeof RequirementStatus)[keyof typeof RequirementStatus];

export const RequirementStatus = {
  matched: 'matched',
  missing: 'missing',
  skipped: 'skipped',
} as const;

export type MissingReason = (typeof MissingReason)[keyof typeof MissingReason];

export const MissingReason = {
  no_candidate: 'no_candidate',
  max_age_exceeded: 'max_age_exceeded',
  expired: 'expired',
  issue_date_missing: 'issue_date_missing',
  incomplete_series: 'incomplete_series',
  not_bundleable: 'not_bundleable',
  processing: 'processing',
} as const;

export interface RequirementPeriod {
  /** `YYYY-MM` or `YYYY`. */
  period: string;
  isPresent: boolean;
  docIds: string[];
}

export interface ProcedureRequirement {
  code: RequirementCode;
  isRequired: boolean;
  isSkippable: boolean;
  /** The first is the preset for an upload. */
  acceptedTypes: AcceptedType[];
  series: RequirementSeries | null;
  maxAgeMonths: number | null;
  /** 0: must not be expired. Null: unchecked. */
  maxYearsExpired: number | null;
  status: RequirementStatus;
  reason: MissingReason | null;
  /** What the bundle takes, also from an incomplete series. */
  docIds: string[];
  /** Of the match, or else of the nearest candidate. */
  validUntil: string | null;
  nearestDocId: string | null;
  /** Whole months at the reference date. */
  nearestAgeMonths: number | null;
  /** A connection that may have a newer one. */
  syncConnectionId: string | null;
  /** Oldest first. */
  periods: RequirementPeriod[];
  missingPeriods: string[];
  isPicked: boolean;
  pickedDocIds: string[];
  needsExpiryDate: boolean;
  isExpiryEstimated: boolean;
  /** Usable today, but not on that day. */
  isTooOldAtAppointment: boolean;
}

export type StepCode = (typeof StepCode)[keyof typeof StepCode];

export const StepCode = {
  photo: 'photo',
  buy_fiscal_stamp: 'buy_fiscal_stamp',
  pre_application: 'pre_application',
  town_hall_appointment: 'town_hall_appointment',
  bring_originals: 'bring_originals',
  print_and_sign: 'print_and_sign',
  proxy_brings_id: 'proxy_brings_id',
  proxy_brings_notice: 'proxy_brings_notice',
} as const;

export interface ProcedureStep {
  code: StepCode;
  isDone: boolean;
}

export type NoteCode = (typeof NoteCode)[keyof typeof NoteCode];

export const NoteCode = {
  tax_notice_not_proof_of_address: 'tax_notice_not_proof_of_address',
  registered_letter_held_15_days: 'registered_letter_held_15_days',
  bank_statements_forbidden: 'bank_statements_forbidden',
  common_bank_practice: 'common_bank_practice',
} as const;

export type PostalItemKind = (typeof PostalItemKind)[keyof typeof PostalItemKind];

export const PostalItemKind = {
  letter: 'letter',
  parcel: 'parcel',
} as const;

/**
 * May be saved incomplete. Only `trackingNumber` may stay empty in the letter.
 */
export interface PowerOfAttorneyFormOutput {
  /** @maxLength 100 */
  principalName: string;
  /** @maxLength 200 */
  principalAddress: string;
  /** @maxLength 100 */
  proxyName: string;
  itemKind: PostalItemKind;
  /** @maxLength 40 */
  trackingNumber: string;
  /** @maxLength 100 */
  town: string;
}

export interface Procedure {
  id: string;
  userId: string;
  templateCode: TemplateCode;
  label: string | null;
  state: ProcedureState;
  deadlineAt: string | null;
  appointmentAt: string | null;
  suggestedDeadlineAt: string | null;
  /** The day on which the age limits are checked. */
  referenceDate: string;
  readiness: Readiness;
  requirements: ProcedureRequirement[];
  steps: ProcedureStep[];
  notes: NoteCode[];
  forbiddenTypes: DocType[];
  form: PowerOfAttorneyFormOutput | null;
  isFormMissing: boolean;
  matchedDocIds: string[];
  extraDocIds: string[];
  /** The documents of the next bundle, in order. */
  orderedDocIds: string[];
  /** Of the next bundle, without its cover. */
  pageCount: number;
  /** Every existing document that an id here names. */
  documents: Document[];
  canBuildBundle: boolean;
  /** The last requested, else the defaults. */
  bundleOptions: BundleOptionsOutput;
  suggestedWatermarkText: string;
  bundleJob: BundleJob | null;
  bundleDocId: string | null;
  bundle: BuiltBundle | null;
  isBundleOutdated: boolean;
  closedAt: string | null;
  createdAt: string;
}

export type TaskKind = (typeof TaskKind)[keyof typeof TaskKind];

export const TaskKind = {
  task: 'task',
  deadline: 'deadline',
  appointment: 'appointment',
} as const;

export interface Task {
  id: string;
  userId: string;
  connectionId: string | null;
  procedureId: string | null;
  /** The identity document whose expiry this is. */
  documentId: string | null;
  renewalTemplateCode: TemplateCode | null;
  title: string;
  kind: TaskKind;
  dueAt: string | null;
  remindAt: string | null;
  snoozedUntil: string | null;
  done: boolean;
  createdAt: string;
}

export type ShareMode = (typeof ShareMode)[keyof typeof ShareMode];

export const ShareMode = {
  link: 'link',
  contact: 'contact',
} as const;

export type ShareChannel = (typeof ShareChannel)[keyof typeof ShareChannel];

export const ShareChannel = {
  sms: 'sms',
  email: 'email',
  link_only: 'link_only',
} as const;

export type ShareState = (typeof ShareState)[keyof typeof ShareState];

export const ShareState = {
  active: 'active',
  expired: 'expired',
  revoked: 'revoked',
} as const;

export interface ExportedShare {
  docIds: string[];
  mode: ShareMode;
  channel: ShareChannel;
  recipient: string | null;
  hasCode: boolean;
  failedCodeTries: number;
  views: number;
  lastViewedAt: string | null;
  state: ShareState;
  revokedAt: string | null;
  expiresAt: string;
  createdAt: string;
}

export interface ExportedSubscription {
  store: Store;
  productId: string;
  isTrial: boolean;
  isRenewing: boolean;
  expiresAt: string;
  createdAt: string;
}

export interface ExportManifest {
  formatVersion: number;
  exportedAt: string;
  account: Account;
  documents: ExportedDocument[];
  connections: ExportedConnection[];
  infoEntries: InfoEntry[];
  procedures: Procedure[];
  tasks: Task[];
  shares: ExportedShare[];
  subscriptions: ExportedSubscription[];
  activity: ActivityEntry[];
}

export interface ExtraDocument {
  /** @pattern ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$ */
  docId: string;
}

export interface InfoEntryFields {
  /** @pattern ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$ */
  connectionId: string;
  /**
   * @minLength 1
   * @maxLength 200
   */
  label: string;
  /**
   * @minLength 1
   * @maxLength 2000
   */
  value: string;
}

export interface InfoEntryPage {
  items: InfoEntry[];
  nextCursor: string | null;
}

export interface Organization {
  id: string;
  name: string;
  monogram: string;
  universe: Universe;
  isPartner: boolean;
  connectorKind: ConnectorKind;
  /** Empty unless `connectorKind` is `credentials`. */
  credentialFields: CredentialField[];
}

export interface OrganizationPage {
  items: Organization[];
  nextCursor: string | null;
}

export interface PasswordChange {
  /**
   * @minLength 1
   * @maxLength 128
   */
  currentPassword: string;
  /**
   * @minLength 10
   * @maxLength 128
   */
  newPassword: string;
}

export interface PasswordConfirmation {
  /**
   * @minLength 1
   * @maxLength 128
   */
  password: string;
}

/**
 * May be saved incomplete. Only `trackingNumber` may stay empty in the letter.
 */
export interface PowerOfAttorneyFormInput {
  /** @maxLength 100 */
  principalName?: string;
  /** @maxLength 200 */
  principalAddress?: string;
  /** @maxLength 100 */
  proxyName?: string;
  itemKind?: PostalItemKind;
  /** @maxLength 40 */
  trackingNumber?: string;
  /** @maxLength 100 */
  town?: string;
}

export interface ProcedureCreation {
  /** Client-generated; makes a retry harmless. */
  id?: string | null;
  templateCode: TemplateCode;
  label?: string | null;
}

export interface ProcedurePage {
  items: Procedure[];
  nextCursor: string | null;
  closedCount: number;
}

export interface TemplateRequirement {
  code: RequirementCode;
  isRequired: boolean;
  isSkippable: boolean;
  /** The first is the preset for an upload. */
  acceptedTypes: AcceptedType[];
  series: RequirementSeries | null;
  maxAgeMonths: number | null;
  /** 0: must not be expired. Null: unchecked. */
  maxYearsExpired: number | null;
}

export interface TemplateReference {
  reference: string;
  url: string;
}

export interface ProcedureTemplate {
  code: TemplateCode;
  title: string;
  requirements: TemplateRequirement[];
  steps: StepCode[];
  notes: NoteCode[];
  forbiddenTypes: DocType[];
  hasForm: boolean;
  sources: TemplateReference[];
  checkedAt: string;
  readiness: Readiness;
}

export interface ProcedureTemplatePage {
  items: ProcedureTemplate[];
  nextCursor: string | null;
}

/**
 * An omitted field is unchanged, also within `form`. Null clears a label or a date.
 */
export interface ProcedureUpdate {
  label?: string | null;
  deadlineAt?: string | null;
  appointmentAt?: string | null;
  extraDocIds?: string[] | null;
  completedSteps?: StepCode[] | null;
  form?: PowerOfAttorneyFormInput | null;
  isClosed?: boolean | null;
}

export interface ReceiptSubmission {
  store: Store;
  /**
   * The signed transaction (App Store) or the purchase token (Google Play).
   * @minLength 1
   * @maxLength 20000
   */
  token: string;
}

export interface RecentRecipient {
  channel: ShareChannel;
  recipient: string;
}

export interface Reconnection {
  credentials?: LoginCredentials | null;
}

export interface RefreshRequest {
  /**
   * @minLength 1
   * @maxLength 1000
   */
  refreshToken: string;
}

/**
 * An omitted field is unchanged, except that picking documents ends a skip.
 */
export interface RequirementChoice {
  /** Null or empty restores automatic matching. */
  docIds?: string[] | null;
  isSkipped?: boolean | null;
}

export type RevocationReason = (typeof RevocationReason)[keyof typeof RevocationReason];

export const RevocationReason = {
  owner: 'owner',
  wrong_codes: 'wrong_codes',
  documents_deleted: 'documents_deleted',
  account_deleted: 'account_deleted',
} as const;

export interface SeenDocuments {
  /**
   * @maxItems 10000
   * @items.pattern ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
   */
  documentIds: string[];
}

/**
 * `manual`: the server has no SMS sender, so the client sends `url` to `recipient`.
 */
export type ShareDeliveryState = (typeof ShareDeliveryState)[keyof typeof ShareDeliveryState];

export const ShareDeliveryState = {
  queued: 'queued',
  sent: 'sent',
  failed: 'failed',
  manual: 'manual',
} as const;

export interface Share {
  /** The secret that `url` carries. */
  id: string;
  userId: string;
  url: string;
  docIds: string[];
  mode: ShareMode;
  channel: ShareChannel;
  /** An e-mail address, or a number in E.164 form. */
  recipient: string | null;
  deliveryState: ShareDeliveryState | null;
  hasCode: boolean;
  failedCodeTries: number;
  views: number;
  lastViewedAt: string | null;
  state: ShareState;
  revocationReason: RevocationReason | null;
  revokedAt: string | null;
  expiresAt: string;
  createdAt: string;
}

export interface ShareCreation {
  /** A repeated request returns the first one's share, and sends nothing. */
  requestId?: string | null;
  /**
   * @minItems 1
   * @maxItems 100
   * @items.pattern ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
   */
  docIds: string[];
  mode: ShareMode;
  channel: ShareChannel;
  recipient?: string | null;
  /** 4 to 8 digits. */
  code?: string | null;
  /** At most 90 days from now. */
  expiresAt: string;
}

export interface ShareOptions {
  canSendSms: boolean;
  recentRecipients: RecentRecipient[];
}

export interface SharePage {
  items: Share[];
  nextCursor: string | null;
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

export interface TaskCreation {
  connectionId?: string | null;
  dueAt?: string | null;
  /** Null for no reminder. If omitted with a new dueAt: 3 days before it. */
  remindAt?: string | null;
  /** Client-generated; makes a retry harmless. */
  id?: string | null;
  /**
   * @minLength 1
   * @maxLength 200
   */
  title: string;
  kind?: TaskKind;
  procedureId?: string | null;
}

export interface TaskPage {
  items: Task[];
  nextCursor: string | null;
}

/**
 * An omitted field is unchanged. Null clears a date or the organization.
 */
export interface TaskUpdate {
  connectionId?: string | null;
  dueAt?: string | null;
  /** Null for no reminder. If omitted with a new dueAt: 3 days before it. */
  remindAt?: string | null;
  title?: string | null;
  kind?: TaskKind | null;
  done?: boolean | null;
  /** Postpones the reminder only. A new dueAt or remindAt clears it. */
  snoozedUntil?: string | null;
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

export type ListActivityParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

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
  /** At most today, in Paris. */
  issuedAt?: string | null;
  /** Not before issuedAt. */
  expiresAt?: string | null;
  /** At most next month; this month for a pay slip or a bank statement. */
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

export type ListProceduresParams = {
  isClosed?: boolean | null;
};

export type RemoveConnectionParams = {
  shouldDeleteDocuments?: boolean;
};
