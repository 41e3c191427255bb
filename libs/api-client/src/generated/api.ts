/**
 * Generated from server/openapi.json by `npx orval`. Do not edit.
 */
import type {
  Account,
  AccountUpdate,
  ActivityPage,
  BundleOptionsInput,
  CheckHealth200,
  Connection,
  ConnectionCreation,
  ConnectionPage,
  ConsentResponse,
  Disconnection,
  Document,
  DocumentChanges,
  DocumentPage,
  DocumentUnlock,
  DocumentUpdate,
  EmailRequest,
  EventTicket,
  ExportManifest,
  ExtraDocument,
  InfoEntry,
  InfoEntryFields,
  InfoEntryPage,
  ListActivityParams,
  ListDocumentChangesParams,
  ListDocumentsParams,
  ListProceduresParams,
  OrganizationPage,
  PasswordChange,
  PasswordConfirmation,
  Procedure,
  ProcedureCreation,
  ProcedurePage,
  ProcedureTemplatePage,
  ProcedureUpdate,
  ReceiptSubmission,
  Reconnection,
  RefreshRequest,
  RemoveConnectionParams,
  RequirementChoice,
  SeenDocuments,
  Share,
  ShareCreation,
  ShareOptions,
  SharePage,
  SignInRequest,
  SignUpRequest,
  Task,
  TaskCreation,
  TaskPage,
  TaskUpdate,
  TokenPair,
  UploadDocumentBody,
  VerificationRequest,
} from './api.schemas';

import { sendRequest } from '../httpClient';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * @summary Check Health
 */
export const checkHealth = (options?: SecondParameter<typeof sendRequest<CheckHealth200>>) => {
  return sendRequest<CheckHealth200>({ url: `/health`, method: 'GET' }, options);
};

/**
 * @summary Sign Up
 */
export const signUp = (
  signUpRequest: SignUpRequest,
  options?: SecondParameter<typeof sendRequest<unknown>>,
) => {
  return sendRequest<unknown>(
    {
      url: `/auth/signup`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: signUpRequest,
    },
    options,
  );
};

/**
 * @summary Resend Verification
 */
export const resendVerification = (
  emailRequest: EmailRequest,
  options?: SecondParameter<typeof sendRequest<unknown>>,
) => {
  return sendRequest<unknown>(
    {
      url: `/auth/resend-verification`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: emailRequest,
    },
    options,
  );
};

/**
 * @summary Verify Email
 */
export const verifyEmail = (
  verificationRequest: VerificationRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/auth/verify`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: verificationRequest,
    },
    options,
  );
};

/**
 * @summary Sign In
 */
export const signIn = (
  signInRequest: SignInRequest,
  options?: SecondParameter<typeof sendRequest<TokenPair>>,
) => {
  return sendRequest<TokenPair>(
    {
      url: `/auth/login`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: signInRequest,
    },
    options,
  );
};

/**
 * @summary Refresh Session
 */
export const refreshSession = (
  refreshRequest: RefreshRequest,
  options?: SecondParameter<typeof sendRequest<TokenPair>>,
) => {
  return sendRequest<TokenPair>(
    {
      url: `/auth/refresh`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: refreshRequest,
    },
    options,
  );
};

/**
 * @summary Sign Out
 */
export const signOut = (
  refreshRequest: RefreshRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/auth/logout`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: refreshRequest,
    },
    options,
  );
};

/**
 * @summary Request Password Reset
 */
export const requestPasswordReset = (
  emailRequest: EmailRequest,
  options?: SecondParameter<typeof sendRequest<unknown>>,
) => {
  return sendRequest<unknown>(
    {
      url: `/auth/forgot-password`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: emailRequest,
    },
    options,
  );
};

/**
 * @summary Get Account
 */
export const getAccount = (options?: SecondParameter<typeof sendRequest<Account>>) => {
  return sendRequest<Account>({ url: `/account`, method: 'GET' }, options);
};

/**
 * Sessions, shares and collection stop at once; a job then erases all data.
 * @summary Delete Account
 */
export const deleteAccount = (
  passwordConfirmation: PasswordConfirmation,
  options?: SecondParameter<typeof sendRequest<unknown>>,
) => {
  return sendRequest<unknown>(
    {
      url: `/account`,
      method: 'DELETE',
      headers: { 'Content-Type': 'application/json' },
      data: passwordConfirmation,
    },
    options,
  );
};

/**
 * @summary Update Account
 */
export const updateAccount = (
  accountUpdate: AccountUpdate,
  options?: SecondParameter<typeof sendRequest<Account>>,
) => {
  return sendRequest<Account>(
    {
      url: `/account`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: accountUpdate,
    },
    options,
  );
};

/**
 * A wrong password gives 403 `account_password_incorrect`; the session stays open.
 * @summary Verify Password
 */
export const verifyPassword = (
  passwordConfirmation: PasswordConfirmation,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/account/verify-password`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: passwordConfirmation,
    },
    options,
  );
};

/**
 * Ends every session but the caller's.
 * @summary Change Password
 */
export const changePassword = (
  passwordChange: PasswordChange,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/account/password`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: passwordChange,
    },
    options,
  );
};

/**
 * Every record, and each original's path and checksum. The client builds the archive.
 * @summary Create Export Manifest
 */
export const createExportManifest = (
  options?: SecondParameter<typeof sendRequest<ExportManifest>>,
) => {
  return sendRequest<ExportManifest>({ url: `/account/export`, method: 'POST' }, options);
};

/**
 * Newest first.
 * @summary List Activity
 */
export const listActivity = (
  params?: ListActivityParams,
  options?: SecondParameter<typeof sendRequest<ActivityPage>>,
) => {
  return sendRequest<ActivityPage>({ url: `/activity`, method: 'GET', params }, options);
};

/**
 * Verify a new or restored purchase with its store, and update the plan. Idempotent.
 * @summary Submit Receipt
 */
export const submitReceipt = (
  receiptSubmission: ReceiptSubmission,
  options?: SecondParameter<typeof sendRequest<Account>>,
) => {
  return sendRequest<Account>(
    {
      url: `/billing/receipts`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: receiptSubmission,
    },
    options,
  );
};

/**
 * Store one file, or with `source=scan` one PDF made of the `file` parts, 50 MB in all.
 * @summary Upload Document
 */
export const uploadDocument = (
  uploadDocumentBody: UploadDocumentBody,
  options?: SecondParameter<typeof sendRequest<Document>>,
) => {
  const formData = new FormData();
  uploadDocumentBody.file.forEach((value) => formData.append(`file`, value));
  if (uploadDocumentBody.title !== undefined && uploadDocumentBody.title !== null) {
    formData.append(`title`, uploadDocumentBody.title);
  }
  if (uploadDocumentBody.folder !== undefined && uploadDocumentBody.folder !== null) {
    formData.append(`folder`, uploadDocumentBody.folder);
  }
  if (uploadDocumentBody.connectionId !== undefined && uploadDocumentBody.connectionId !== null) {
    formData.append(`connectionId`, uploadDocumentBody.connectionId);
  }
  if (uploadDocumentBody.docType !== undefined && uploadDocumentBody.docType !== null) {
    formData.append(`docType`, uploadDocumentBody.docType);
  }
  if (uploadDocumentBody.subtype !== undefined && uploadDocumentBody.subtype !== null) {
    formData.append(`subtype`, uploadDocumentBody.subtype);
  }
  if (uploadDocumentBody.issuedAt !== undefined && uploadDocumentBody.issuedAt !== null) {
    formData.append(`issuedAt`, uploadDocumentBody.issuedAt);
  }
  if (uploadDocumentBody.expiresAt !== undefined && uploadDocumentBody.expiresAt !== null) {
    formData.append(`expiresAt`, uploadDocumentBody.expiresAt);
  }
  if (uploadDocumentBody.periodMonth !== undefined && uploadDocumentBody.periodMonth !== null) {
    formData.append(`periodMonth`, uploadDocumentBody.periodMonth);
  }
  if (uploadDocumentBody.id !== undefined && uploadDocumentBody.id !== null) {
    formData.append(`id`, uploadDocumentBody.id);
  }
  if (uploadDocumentBody.source !== undefined) {
    formData.append(`source`, uploadDocumentBody.source);
  }
  if (uploadDocumentBody.password !== undefined && uploadDocumentBody.password !== null) {
    formData.append(`password`, uploadDocumentBody.password);
  }
  if (uploadDocumentBody.sha256 !== undefined && uploadDocumentBody.sha256 !== null) {
    formData.append(`sha256`, uploadDocumentBody.sha256);
  }
  if (uploadDocumentBody.rotations !== undefined && uploadDocumentBody.rotations !== null) {
    formData.append(`rotations`, uploadDocumentBody.rotations);
  }

  return sendRequest<Document>(
    {
      url: `/documents`,
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data' },
      data: formData,
    },
    options,
  );
};

/**
 * Most recently added first.
 * @summary List Documents
 */
export const listDocuments = (
  params?: ListDocumentsParams,
  options?: SecondParameter<typeof sendRequest<DocumentPage>>,
) => {
  return sendRequest<DocumentPage>({ url: `/documents`, method: 'GET', params }, options);
};

/**
 * On `conflict`, drop the cached documents and start again from revision 0.
 * @summary List Document Changes
 */
export const listDocumentChanges = (
  params?: ListDocumentChangesParams,
  options?: SecondParameter<typeof sendRequest<DocumentChanges>>,
) => {
  return sendRequest<DocumentChanges>({ url: `/document-changes`, method: 'GET', params }, options);
};

/**
 * @summary Get Document
 */
export const getDocument = (
  documentId: string,
  options?: SecondParameter<typeof sendRequest<Document>>,
) => {
  return sendRequest<Document>({ url: `/documents/${documentId}`, method: 'GET' }, options);
};

/**
 * @summary Update Document
 */
export const updateDocument = (
  documentId: string,
  documentUpdate: DocumentUpdate,
  options?: SecondParameter<typeof sendRequest<Document>>,
) => {
  return sendRequest<Document>(
    {
      url: `/documents/${documentId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: documentUpdate,
    },
    options,
  );
};

/**
 * @summary Delete Document
 */
export const deleteDocument = (
  documentId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/documents/${documentId}`, method: 'DELETE' }, options);
};

/**
 * For a collected document with `isPasswordRequired`.
 * @summary Unlock Document
 */
export const unlockDocument = (
  documentId: string,
  documentUnlock: DocumentUnlock,
  options?: SecondParameter<typeof sendRequest<Document>>,
) => {
  return sendRequest<Document>(
    {
      url: `/documents/${documentId}/unlock`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: documentUnlock,
    },
    options,
  );
};

/**
 * The original, byte for byte.
 * @summary Get Document Content
 */
export const getDocumentContent = (
  documentId: string,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    { url: `/documents/${documentId}/content`, method: 'GET', responseType: 'blob' },
    options,
  );
};

/**
 * A PDF that opens without a password, whatever the original's format.
 * @summary Get Document Preview
 */
export const getDocumentPreview = (
  documentId: string,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    { url: `/documents/${documentId}/preview`, method: 'GET', responseType: 'blob' },
    options,
  );
};

/**
 * A JPEG of the first page, once `hasThumbnail` is true.
 * @summary Get Document Thumbnail
 */
export const getDocumentThumbnail = (
  documentId: string,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    { url: `/documents/${documentId}/thumbnail`, method: 'GET', responseType: 'blob' },
    options,
  );
};

/**
 * @summary List Procedure Templates
 */
export const listProcedureTemplates = (
  options?: SecondParameter<typeof sendRequest<ProcedureTemplatePage>>,
) => {
  return sendRequest<ProcedureTemplatePage>(
    { url: `/procedure-templates`, method: 'GET' },
    options,
  );
};

/**
 * Open procedures, the most urgent first; then closed ones, the latest closed first.
 * @summary List Procedures
 */
export const listProcedures = (
  params?: ListProceduresParams,
  options?: SecondParameter<typeof sendRequest<ProcedurePage>>,
) => {
  return sendRequest<ProcedurePage>({ url: `/procedures`, method: 'GET', params }, options);
};

/**
 * @summary Create Procedure
 */
export const createProcedure = (
  procedureCreation: ProcedureCreation,
  options?: SecondParameter<typeof sendRequest<Procedure>>,
) => {
  return sendRequest<Procedure>(
    {
      url: `/procedures`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: procedureCreation,
    },
    options,
  );
};

/**
 * @summary Get Procedure
 */
export const getProcedure = (
  procedureId: string,
  options?: SecondParameter<typeof sendRequest<Procedure>>,
) => {
  return sendRequest<Procedure>({ url: `/procedures/${procedureId}`, method: 'GET' }, options);
};

/**
 * A closed procedure takes only `label` and `isClosed`; any other edit is a `conflict`.
 * @summary Update Procedure
 */
export const updateProcedure = (
  procedureId: string,
  procedureUpdate: ProcedureUpdate,
  options?: SecondParameter<typeof sendRequest<Procedure>>,
) => {
  return sendRequest<Procedure>(
    {
      url: `/procedures/${procedureId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: procedureUpdate,
    },
    options,
  );
};

/**
 * Its documents and its bundle stay in the safe.
 * @summary Delete Procedure
 */
export const deleteProcedure = (
  procedureId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/procedures/${procedureId}`, method: 'DELETE' }, options);
};

/**
 * @summary Update Requirement
 */
export const updateRequirement = (
  procedureId: string,
  code: string,
  requirementChoice: RequirementChoice,
  options?: SecondParameter<typeof sendRequest<Procedure>>,
) => {
  return sendRequest<Procedure>(
    {
      url: `/procedures/${procedureId}/requirements/${code}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: requirementChoice,
    },
    options,
  );
};

/**
 * Appends the document as an extra, unless the procedure already includes it.
 * @summary Add Procedure Document
 */
export const addProcedureDocument = (
  procedureId: string,
  extraDocument: ExtraDocument,
  options?: SecondParameter<typeof sendRequest<Procedure>>,
) => {
  return sendRequest<Procedure>(
    {
      url: `/procedures/${procedureId}/documents`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: extraDocument,
    },
    options,
  );
};

/**
 * The power of attorney letter alone, as a PDF dated today.
 * @summary Get Procedure Letter
 */
export const getProcedureLetter = (
  procedureId: string,
  options?: SecondParameter<typeof sendRequest<Blob>>,
) => {
  return sendRequest<Blob>(
    { url: `/procedures/${procedureId}/letter`, method: 'GET', responseType: 'blob' },
    options,
  );
};

/**
 * While a job is queued or running, returns that job and starts no other.
 * @summary Build Bundle
 */
export const buildBundle = (
  procedureId: string,
  bundleOptionsInputNull?: BundleOptionsInput | null,
  options?: SecondParameter<typeof sendRequest<Procedure>>,
) => {
  return sendRequest<Procedure>(
    {
      url: `/procedures/${procedureId}/bundle`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: bundleOptionsInputNull,
    },
    options,
  );
};

/**
 * Every open task, soonest first, then the 100 newest that are done.
 * @summary List Tasks
 */
export const listTasks = (options?: SecondParameter<typeof sendRequest<TaskPage>>) => {
  return sendRequest<TaskPage>({ url: `/tasks`, method: 'GET' }, options);
};

/**
 * @summary Create Task
 */
export const createTask = (
  taskCreation: TaskCreation,
  options?: SecondParameter<typeof sendRequest<Task>>,
) => {
  return sendRequest<Task>(
    {
      url: `/tasks`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: taskCreation,
    },
    options,
  );
};

/**
 * @summary Update Task
 */
export const updateTask = (
  taskId: string,
  taskUpdate: TaskUpdate,
  options?: SecondParameter<typeof sendRequest<Task>>,
) => {
  return sendRequest<Task>(
    {
      url: `/tasks/${taskId}`,
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      data: taskUpdate,
    },
    options,
  );
};

/**
 * @summary Delete Task
 */
export const deleteTask = (taskId: string, options?: SecondParameter<typeof sendRequest<void>>) => {
  return sendRequest<void>({ url: `/tasks/${taskId}`, method: 'DELETE' }, options);
};

/**
 * Every share, newest first.
 * @summary List Shares
 */
export const listShares = (options?: SecondParameter<typeof sendRequest<SharePage>>) => {
  return sendRequest<SharePage>({ url: `/shares`, method: 'GET' }, options);
};

/**
 * @summary Create Share
 */
export const createShare = (
  shareCreation: ShareCreation,
  options?: SecondParameter<typeof sendRequest<Share>>,
) => {
  return sendRequest<Share>(
    {
      url: `/shares`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: shareCreation,
    },
    options,
  );
};

/**
 * An expired or revoked share is returned unchanged.
 * @summary Revoke Share
 */
export const revokeShare = (
  shareId: string,
  options?: SecondParameter<typeof sendRequest<Share>>,
) => {
  return sendRequest<Share>({ url: `/shares/${shareId}/revoke`, method: 'POST' }, options);
};

/**
 * @summary Get Share Options
 */
export const getShareOptions = (options?: SecondParameter<typeof sendRequest<ShareOptions>>) => {
  return sendRequest<ShareOptions>({ url: `/share-options`, method: 'GET' }, options);
};

/**
 * @summary List Organizations
 */
export const listOrganizations = (
  options?: SecondParameter<typeof sendRequest<OrganizationPage>>,
) => {
  return sendRequest<OrganizationPage>({ url: `/organizations`, method: 'GET' }, options);
};

/**
 * Succeeds when the plan allows collecting from this organization. It reserves nothing.
 * @summary Check Connection Quota
 */
export const checkConnectionQuota = (
  orgId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/organizations/${orgId}/quota`, method: 'GET' }, options);
};

/**
 * Oldest first, in one page.
 * @summary List Connections
 */
export const listConnections = (options?: SecondParameter<typeof sendRequest<ConnectionPage>>) => {
  return sendRequest<ConnectionPage>({ url: `/connections`, method: 'GET' }, options);
};

/**
 * One connection per organization: `conflict` if it is collecting, else it is reconnected.
 * @summary Create Connection
 */
export const createConnection = (
  connectionCreation: ConnectionCreation,
  options?: SecondParameter<typeof sendRequest<Connection>>,
) => {
  return sendRequest<Connection>(
    {
      url: `/connections`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: connectionCreation,
    },
    options,
  );
};

/**
 * @summary Get Connection
 */
export const getConnection = (
  connectionId: string,
  options?: SecondParameter<typeof sendRequest<Connection>>,
) => {
  return sendRequest<Connection>({ url: `/connections/${connectionId}`, method: 'GET' }, options);
};

/**
 * Info entries are deleted. Tasks, and the documents that are kept, lose their organization.
 * @summary Remove Connection
 */
export const removeConnection = (
  connectionId: string,
  params?: RemoveConnectionParams,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    { url: `/connections/${connectionId}`, method: 'DELETE', params },
    options,
  );
};

/**
 * `conflict` unless `canSync`. A sync that is already queued or running is not repeated.
 * @summary Sync Connection
 */
export const syncConnection = (
  connectionId: string,
  options?: SecondParameter<typeof sendRequest<Connection>>,
) => {
  return sendRequest<Connection>(
    { url: `/connections/${connectionId}/sync`, method: 'POST' },
    options,
  );
};

/**
 * @summary Reconnect Connection
 */
export const reconnectConnection = (
  connectionId: string,
  reconnection: Reconnection,
  options?: SecondParameter<typeof sendRequest<Connection>>,
) => {
  return sendRequest<Connection>(
    {
      url: `/connections/${connectionId}/reconnect`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: reconnection,
    },
    options,
  );
};

/**
 * Erases credentials and balances, and keeps the sheet. `conflict` for a manual connection.
 * @summary Disconnect Connection
 */
export const disconnectConnection = (
  connectionId: string,
  disconnection: Disconnection,
  options?: SecondParameter<typeof sendRequest<Connection>>,
) => {
  return sendRequest<Connection>(
    {
      url: `/connections/${connectionId}/disconnect`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: disconnection,
    },
    options,
  );
};

/**
 * @summary Complete Consent
 */
export const completeConsent = (
  connectionId: string,
  consentResponse: ConsentResponse,
  options?: SecondParameter<typeof sendRequest<Connection>>,
) => {
  return sendRequest<Connection>(
    {
      url: `/connections/${connectionId}/consent`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: consentResponse,
    },
    options,
  );
};

/**
 * For a consent page that the user closed.
 * @summary Cancel Consent
 */
export const cancelConsent = (
  connectionId: string,
  options?: SecondParameter<typeof sendRequest<Connection>>,
) => {
  return sendRequest<Connection>(
    { url: `/connections/${connectionId}/consent`, method: 'DELETE' },
    options,
  );
};

/**
 * No e-mail announces a collected document that is marked as seen. Unknown ids are ignored.
 * @summary Mark Documents Seen
 */
export const markDocumentsSeen = (
  seenDocuments: SeenDocuments,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/seen-documents`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: seenDocuments,
    },
    options,
  );
};

/**
 * The entries of every connection, oldest first, in one page.
 * @summary List Info Entries
 */
export const listInfoEntries = (options?: SecondParameter<typeof sendRequest<InfoEntryPage>>) => {
  return sendRequest<InfoEntryPage>({ url: `/info-entries`, method: 'GET' }, options);
};

/**
 * Creates or replaces the entry. The client generates the id, so a retry is harmless.
 * @summary Save Info Entry
 */
export const saveInfoEntry = (
  entryId: string,
  infoEntryFields: InfoEntryFields,
  options?: SecondParameter<typeof sendRequest<InfoEntry>>,
) => {
  return sendRequest<InfoEntry>(
    {
      url: `/info-entries/${entryId}`,
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      data: infoEntryFields,
    },
    options,
  );
};

/**
 * @summary Delete Info Entry
 */
export const deleteInfoEntry = (
  entryId: string,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>({ url: `/info-entries/${entryId}`, method: 'DELETE' }, options);
};

/**
 * Return a single-use ticket for the WebSocket at `/events?ticket=`.
 *
 * Each message is `{"topic": name}`, where the name is `account`, `documents`, `procedures`,
 * `tasks`, `shares` or `connections`. The socket closes when the caller's session ends.
 * @summary Create Event Ticket
 */
export const createEventTicket = (options?: SecondParameter<typeof sendRequest<EventTicket>>) => {
  return sendRequest<EventTicket>({ url: `/events/tickets`, method: 'POST' }, options);
};

export type CheckHealthResult = NonNullable<Awaited<ReturnType<typeof checkHealth>>>;
export type SignUpResult = NonNullable<Awaited<ReturnType<typeof signUp>>>;
export type ResendVerificationResult = NonNullable<Awaited<ReturnType<typeof resendVerification>>>;
export type VerifyEmailResult = NonNullable<Awaited<ReturnType<typeof verifyEmail>>>;
export type SignInResult = NonNullable<Awaited<ReturnType<typeof signIn>>>;
export type RefreshSessionResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>;
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>;
export type RequestPasswordResetResult = NonNullable<
  Awaited<ReturnType<typeof requestPasswordReset>>
>;
export type GetAccountResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>;
export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>;
export type UpdateAccountResult = NonNullable<Awaited<ReturnType<typeof updateAccount>>>;
export type VerifyPasswordResult = NonNullable<Awaited<ReturnType<typeof verifyPassword>>>;
export type ChangePasswordResult = NonNullable<Awaited<ReturnType<typeof changePassword>>>;
export type CreateExportManifestResult = NonNullable<
  Awaited<ReturnType<typeof createExportManifest>>
>;
export type ListActivityResult = NonNullable<Awaited<ReturnType<typeof listActivity>>>;
export type SubmitReceiptResult = NonNullable<Awaited<ReturnType<typeof submitReceipt>>>;
export type UploadDocumentResult = NonNullable<Awaited<ReturnType<typeof uploadDocument>>>;
export type ListDocumentsResult = NonNullable<Awaited<ReturnType<typeof listDocuments>>>;
export type ListDocumentChangesResult = NonNullable<
  Awaited<ReturnType<typeof listDocumentChanges>>
>;
export type GetDocumentResult = NonNullable<Awaited<ReturnType<typeof getDocument>>>;
export type UpdateDocumentResult = NonNullable<Awaited<ReturnType<typeof updateDocument>>>;
export type DeleteDocumentResult = NonNullable<Awaited<ReturnType<typeof deleteDocument>>>;
export type UnlockDocumentResult = NonNullable<Awaited<ReturnType<typeof unlockDocument>>>;
export type GetDocumentContentResult = NonNullable<Awaited<ReturnType<typeof getDocumentContent>>>;
export type GetDocumentPreviewResult = NonNullable<Awaited<ReturnType<typeof getDocumentPreview>>>;
export type GetDocumentThumbnailResult = NonNullable<
  Awaited<ReturnType<typeof getDocumentThumbnail>>
>;
export type ListProcedureTemplatesResult = NonNullable<
  Awaited<ReturnType<typeof listProcedureTemplates>>
>;
export type ListProceduresResult = NonNullable<Awaited<ReturnType<typeof listProcedures>>>;
export type CreateProcedureResult = NonNullable<Awaited<ReturnType<typeof createProcedure>>>;
export type GetProcedureResult = NonNullable<Awaited<ReturnType<typeof getProcedure>>>;
export type UpdateProcedureResult = NonNullable<Awaited<ReturnType<typeof updateProcedure>>>;
export type DeleteProcedureResult = NonNullable<Awaited<ReturnType<typeof deleteProcedure>>>;
export type UpdateRequirementResult = NonNullable<Awaited<ReturnType<typeof updateRequirement>>>;
export type AddProcedureDocumentResult = NonNullable<
  Awaited<ReturnType<typeof addProcedureDocument>>
>;
export type GetProcedureLetterResult = NonNullable<Awaited<ReturnType<typeof getProcedureLetter>>>;
export type BuildBundleResult = NonNullable<Awaited<ReturnType<typeof buildBundle>>>;
export type ListTasksResult = NonNullable<Awaited<ReturnType<typeof listTasks>>>;
export type CreateTaskResult = NonNullable<Awaited<ReturnType<typeof createTask>>>;
export type UpdateTaskResult = NonNullable<Awaited<ReturnType<typeof updateTask>>>;
export type DeleteTaskResult = NonNullable<Awaited<ReturnType<typeof deleteTask>>>;
export type ListSharesResult = NonNullable<Awaited<ReturnType<typeof listShares>>>;
export type CreateShareResult = NonNullable<Awaited<ReturnType<typeof createShare>>>;
export type RevokeShareResult = NonNullable<Awaited<ReturnType<typeof revokeShare>>>;
export type GetShareOptionsResult = NonNullable<Awaited<ReturnType<typeof getShareOptions>>>;
export type ListOrganizationsResult = NonNullable<Awaited<ReturnType<typeof listOrganizations>>>;
export type CheckConnectionQuotaResult = NonNullable<
  Awaited<ReturnType<typeof checkConnectionQuota>>
>;
export type ListConnectionsResult = NonNullable<Awaited<ReturnType<typeof listConnections>>>;
export type CreateConnectionResult = NonNullable<Awaited<ReturnType<typeof createConnection>>>;
export type GetConnectionResult = NonNullable<Awaited<ReturnType<typeof getConnection>>>;
export type RemoveConnectionResult = NonNullable<Awaited<ReturnType<typeof removeConnection>>>;
export type SyncConnectionResult = NonNullable<Awaited<ReturnType<typeof syncConnection>>>;
export type ReconnectConnectionResult = NonNullable<
  Awaited<ReturnType<typeof reconnectConnection>>
>;
export type DisconnectConnectionResult = NonNullable<
  Awaited<ReturnType<typeof disconnectConnection>>
>;
export type CompleteConsentResult = NonNullable<Awaited<ReturnType<typeof completeConsent>>>;
export type CancelConsentResult = NonNullable<Awaited<ReturnType<typeof cancelConsent>>>;
export type MarkDocumentsSeenResult = NonNullable<Awaited<ReturnType<typeof markDocumentsSeen>>>;
export type ListInfoEntriesResult = NonNullable<Awaited<ReturnType<typeof listInfoEntries>>>;
export type SaveInfoEntryResult = NonNullable<Awaited<ReturnType<typeof saveInfoEntry>>>;
export type DeleteInfoEntryResult = NonNullable<Awaited<ReturnType<typeof deleteInfoEntry>>>;
export type CreateEventTicketResult = NonNullable<Awaited<ReturnType<typeof createEventTicket>>>;
