import { ApiError } from '@liasse/core';
import { TEST_TIME } from '@liasse/core/testing';
import {
  buildShareCreation,
  createShareCode,
  createShareFormDefaults,
  getShareDayRange,
  getShareExpiryTime,
  getShareFieldError,
  shareFormSchema,
  type ShareFormValues,
} from './shareForm';

const DAY_MS = 86_400_000;

function createValues(changes: Partial<ShareFormValues> = {}): ShareFormValues {
  return { ...createShareFormDefaults(['document-1'], '4821'), ...changes };
}

function listInvalidFields(changes: Partial<ShareFormValues>) {
  return shareFormSchema.safeParse(createValues(changes)).error?.issues.map(({ path }) => path[0]);
}

describe('shareFormSchema', () => {
  it.each<[Partial<ShareFormValues>, string]>([
    [{ documentIds: [] }, 'documentIds'],
    [{ code: '482' }, 'code'],
    [{ code: '123456789' }, 'code'],
    [{ mode: 'contact', email: 'agence' }, 'email'],
    [{ mode: 'contact', channel: 'sms', phoneNumber: ' ' }, 'phoneNumber'],
    [{ validity: 'custom' }, 'lastDay'],
  ])('refuses %j', (changes, expectedField) => {
    expect(listInvalidFields(changes)).toEqual([expectedField]);
  });

  it('ignores hidden fields', () => {
    expect(listInvalidFields({ email: 'agence', hasCode: false, code: '4' })).toBeUndefined();
  });

  it('removes the spaces of a code and keeps its leading zeros', () => {
    expect(shareFormSchema.parse(createValues({ code: '00 48' })).code).toBe('0048');
  });
});

describe('createShareCode', () => {
  it('pads a small number with zeros', () => {
    const cryptography = { createRandomHex: () => '00000000002a', deriveKey: jest.fn() };

    expect(createShareCode(cryptography)).toBe('000042');
  });
});

describe('getShareExpiryTime', () => {
  it('lasts through the chosen day', () => {
    const time = getShareExpiryTime({ validity: 'custom', lastDay: '2027-02-03' }, TEST_TIME);

    expect(time).toBe(new Date(2027, 1, 4).getTime() - 1);
  });

  it('stops at 90 days on the last selectable day', () => {
    const lastDay = getShareDayRange(TEST_TIME).maximumDate;

    const time = getShareExpiryTime({ validity: 'custom', lastDay }, TEST_TIME);

    expect(time).toBe(TEST_TIME + 90 * DAY_MS);
  });
});

describe('buildShareCreation', () => {
  it('omits the text left in hidden fields', () => {
    const values = createValues({ email: 'agence@example.com', hasCode: false });

    expect(buildShareCreation(values, TEST_TIME)).toMatchObject({
      channel: 'link_only',
      recipient: null,
      code: null,
    });
  });
});

describe('getShareFieldError', () => {
  it.each([
    [new ApiError('validation_failed', 422, { fields: [{ name: 'recipient' }] }), 'phoneNumber'],
    [new ApiError('validation_failed', 422, { fields: [{ name: 'expiresAt' }] }), 'validity'],
    [new ApiError('password_required', 422), 'documentIds'],
    [new ApiError('not_found', 404), 'documentIds'],
    [new ApiError('network'), undefined],
  ])('assigns %s to %s', (error, expectedField) => {
    expect(getShareFieldError(error, 'sms')?.name).toBe(expectedField);
  });
});
