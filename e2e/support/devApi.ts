import { expect, type APIRequestContext } from '@playwright/test';

import { requireSuccess } from './requireSuccess';
import { API_ORIGIN } from './settings';

export interface AccountOptions {
  scenario?: 'empty' | 'demo';
  storageUsedBytes?: number;
}

export interface TestAccount {
  email: string;
  password: string;
  accessToken: string;
}

export type SpecimenKind =
  | 'bank_statement'
  | 'employment_contract'
  | 'energy_bill'
  | 'id_card'
  | 'passport'
  | 'payslip'
  | 'phone_bill'
  | 'rent_receipt'
  | 'tax_notice';

export type SpecimenOptions = {
  monthsAgo?: number;
  format?: 'pdf' | 'jpeg';
  paddedSizeBytes?: number;
  password?: string;
};

/** The shape that Playwright takes for a file chooser and for a multipart part. */
export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export interface RecordedMessage {
  channel: string;
  recipient: string;
  subject: string | null;
  text: string;
  html: string | null;
}

/** The dev server's `/dev` routes, which need no account. */
export class DevApi {
  constructor(private readonly request: APIRequestContext) {}

  async createAccount(options: AccountOptions & { language?: string } = {}): Promise<TestAccount> {
    const data = { scenario: 'empty', ...options };
    const pendingResponse = this.request.post(`${API_ORIGIN}/dev/accounts`, { data, timeout: 0 });
    return (await requireSuccess(pendingResponse)).json();
  }

  async createSpecimen(kind: SpecimenKind, params: SpecimenOptions = {}): Promise<TestFile> {
    const url = `${API_ORIGIN}/dev/specimens/${kind}`;
    const buffer = await (await requireSuccess(this.request.get(url, { params }))).body();
    return params.format === 'jpeg'
      ? { name: `${kind}.jpg`, mimeType: 'image/jpeg', buffer }
      : { name: `${kind}.pdf`, mimeType: 'application/pdf', buffer };
  }

  /** Newest first. */
  async listMessages(recipient: string): Promise<RecordedMessage[]> {
    const url = `${API_ORIGIN}/dev/messages`;
    const response = await requireSuccess(this.request.get(url, { params: { recipient } }));
    return (await response.json()).items;
  }

  /** Waits for a message to `recipient` with a link that matches `pattern`; returns the link. */
  async waitForLink(recipient: string, pattern = /./): Promise<string> {
    const findLink = async (): Promise<string | undefined> =>
      (await this.listMessages(recipient))
        .flatMap(({ text }) => text.match(/https?:\/\/\S+/g) ?? [])
        .find((link) => pattern.test(link));
    await expect.poll(findLink, { message: `a link ${pattern} sent to ${recipient}` }).toBeTruthy();
    return (await findLink()) as string;
  }

  async setClockOffset(offsetSeconds: number): Promise<void> {
    await requireSuccess(this.request.post(`${API_ORIGIN}/dev/clock`, { data: { offsetSeconds } }));
  }
}
