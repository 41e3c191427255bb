import { expect, type APIRequestContext, type APIResponse } from '@playwright/test';

import {
  DevApi,
  type SpecimenKind,
  type SpecimenOptions,
  type TestAccount,
  type TestFile,
} from './devApi';
import { requireSuccess } from './requireSuccess';
import { API_ORIGIN } from './settings';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

interface StoredDocument {
  id: string;
  title: string;
  processingState: string;
}

/** Calls the API as `account`, to arrange a test and to read what the server stored. */
export class AccountApi {
  private accessToken: string;

  constructor(
    private readonly request: APIRequestContext,
    private readonly account: TestAccount,
  ) {
    this.accessToken = account.accessToken;
  }

  /** Resolves for any status. */
  async sendRequest(path: string, options?: RequestOptions): Promise<APIResponse> {
    const send = (): Promise<APIResponse> =>
      this.request.fetch(API_ORIGIN + path, {
        ...options,
        headers: { ...options?.headers, Authorization: `Bearer ${this.accessToken}` },
      });
    const response = await send();
    if (response.status() !== 401) return response;

    // Moving the server's clock expires the access token.
    const data = { email: this.account.email, password: this.account.password };
    const login = await requireSuccess(this.request.post(`${API_ORIGIN}/auth/login`, { data }));
    this.accessToken = (await login.json()).accessToken;
    return send();
  }

  /** Rejects unless the status is 2xx. */
  async sendJson<Body>(method: string, path: string, data?: object): Promise<Body> {
    const response = await requireSuccess(this.sendRequest(path, { method, data }));
    return JSON.parse((await response.text()) || 'null');
  }

  getJson<Body>(path: string): Promise<Body> {
    return this.sendJson('GET', path);
  }

  async downloadDocument(id: string): Promise<Buffer> {
    return (await requireSuccess(this.sendRequest(`/documents/${id}/content`))).body();
  }

  /** Resolves once the server has processed the document. */
  async uploadFile(file: TestFile, fields: Record<string, string> = {}): Promise<StoredDocument> {
    const options = { method: 'POST', multipart: { ...fields, file } };
    const response = await requireSuccess(this.sendRequest('/documents', options));
    return this.waitUntilReady((await response.json()).id);
  }

  /** Resolves once the server has processed the document. */
  async uploadSpecimen(
    kind: SpecimenKind,
    options?: SpecimenOptions,
    fields?: Record<string, string>,
  ): Promise<StoredDocument> {
    return this.uploadFile(await new DevApi(this.request).createSpecimen(kind, options), fields);
  }

  /** Has a generic file name, which the server replaces with a detected title. */
  async uploadUntitledSpecimen(kind: SpecimenKind): Promise<StoredDocument> {
    const file = await new DevApi(this.request).createSpecimen(kind);
    return this.uploadFile({ ...file, name: 'IMG_2041.pdf' });
  }

  async waitUntilReady(documentId: string): Promise<StoredDocument> {
    const getDocument = (): Promise<StoredDocument> => this.getJson(`/documents/${documentId}`);
    await expect.poll(getDocument, { timeout: 60_000 }).toMatchObject({ processingState: 'ready' });
    return getDocument();
  }
}
