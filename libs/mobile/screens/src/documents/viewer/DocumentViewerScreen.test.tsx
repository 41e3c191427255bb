import type { Document } from '@liasse/api-client';
import { createTestDocument } from '@liasse/features/testing';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen, StubError, type ApiStubs } from '../../testing';
import { createLibraryStubs } from '../../testing/libraryStubs';
import { DocumentViewerScreen } from './DocumentViewerScreen';

const ID_CARD = { docType: 'id_document', subtype: 'id_card' } as const;

async function renderViewer(values: Partial<Document> = {}, stubs: ApiStubs = {}) {
  const document = createTestDocument({ id: 'bill', ...values });
  const rendered = await renderScreen(DocumentViewerScreen, {
    params: { documentId: 'bill' },
    stubs: { ...createLibraryStubs([document]), ...stubs },
  });
  const { views } = rendered.device.services;

  async function expectEdit(body: object) {
    await waitFor(() =>
      expect(rendered.api.getRequests('PATCH /documents/bill')[0]?.body).toEqual(body),
    );
  }

  async function pickDate(date: Date) {
    await waitFor(() => expect(views.DatePicker).toHaveBeenCalled());
    await act(() => (views.DatePicker as jest.Mock).mock.lastCall[0].onChange(date));
    await pressButton('Done');
  }

  async function getPdfViewProps() {
    await waitFor(() => expect(views.PdfView).toHaveBeenCalled());
    return (views.PdfView as jest.Mock).mock.lastCall[0];
  }

  return { ...rendered, expectEdit, pickDate, getPdfViewProps };
}

test('shows the current page and the page count', async () => {
  const { getPdfViewProps } = await renderViewer();
  const { onPageChange } = await getPdfViewProps();

  await act(() => onPageChange(2, 3));

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('explains a file that the phone cannot draw', async () => {
  const { getPdfViewProps } = await renderViewer();
  const { onError } = await getPdfViewProps();

  await act(() => onError());

  expect(screen.getByText('No preview for this file')).toBeOnTheScreen();
});

test('one tap confirms the detected values', async () => {
  const { expectEdit } = await renderViewer({ detectedFields: ['issuedAt'] });

  await pressButton('Confirm');

  await expectEdit({ issuedAt: '2027-01-04' });
});

test('a detected date is corrected from its chip', async () => {
  const { expectEdit, pickDate } = await renderViewer({ detectedFields: ['issuedAt'] });

  await pressButton('Issue date, 4 Jan 2027, Detected');
  await pickDate(new Date(2026, 11, 31));

  await expectEdit({ issuedAt: '2026-12-31' });
});

test('choosing a subtype sets its type too', async () => {
  const { expectEdit } = await renderViewer();

  await pressButton('Type, Proof of address');
  await userEvent.press(await screen.findByRole('radio', { name: 'Passport' }));

  await expectEdit({ docType: 'id_document', subtype: 'passport' });
});

test('sets the period of a pay slip', async () => {
  const { expectEdit } = await renderViewer({ docType: 'payslip' });

  await pressButton('Period');
  await pressButton('Previous year');
  await pressButton('November 2026');

  await expectEdit({ periodMonth: '2026-11' });
});

test('a pay slip’s period cannot be next month', async () => {
  await renderViewer({ docType: 'payslip' });

  await pressButton('Period');

  expect(screen.getByRole('button', { name: 'February 2027' })).toBeDisabled();
});

test('the expiry picker starts at the issue date', async () => {
  const { device } = await renderViewer(ID_CARD);

  await pressButton('Expiry date');

  const { minimumDate } = (device.services.views.DatePicker as jest.Mock).mock.lastCall[0];
  expect(minimumDate).toEqual(new Date(2027, 0, 4));
});

describe('a date that the server refuses', () => {
  const MESSAGE = 'The expiry date can’t be before the issue date.';

  async function renderRefusal() {
    const fields = [{ name: 'expiresAt', reason: 'expiry_before_issue' }];
    const refusal = new StubError(422, 'validation_failed', { fields });
    const rendered = await renderViewer(ID_CARD, { 'PATCH /documents/bill': refusal });
    await pressButton('Expiry date');
    await rendered.pickDate(new Date(2030, 0, 1));
    return rendered;
  }

  test('is explained under the fields', async () => {
    await renderRefusal();

    expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
  });

  test('does not hold back its correction', async () => {
    const { api, pickDate } = await renderRefusal();
    await screen.findByText(MESSAGE);

    await pressButton('Expiry date');
    await pickDate(new Date(2031, 0, 1));

    await waitFor(() =>
      expect(api.getRequests('PATCH /documents/bill')[1]?.body).toEqual({
        expiresAt: '2031-01-01',
      }),
    );
  });
});

test('clears a date from the details', async () => {
  const { expectEdit } = await renderViewer();

  await pressButton('Details');
  await pressButton('Clear Issue date');

  await expectEdit({ issuedAt: null });
});

test('an adult’s old ID card is stored with five more years', async () => {
  const { expectEdit, pickDate } = await renderViewer(ID_CARD);

  await pressButton('Expiry date');
  await pickDate(new Date(2023, 2, 4));
  await pressButton(/Yes, to an adult/);

  await expectEdit({ expiresAt: '2028-03-04' });
});

test('a minor’s old ID card keeps its detected expiry', async () => {
  const { expectEdit } = await renderViewer({
    ...ID_CARD,
    expiresAt: '2023-03-04',
    detectedFields: ['expiresAt'],
  });

  await pressButton('Check');
  await pressButton(/No, keep the printed date/);

  await expectEdit({ expiresAt: '2023-03-04' });
});

test('a wrong PDF password is explained beside the field', async () => {
  await renderViewer(
    { isPasswordRequired: true },
    { 'POST /documents/bill/unlock': new StubError(422, 'password_incorrect') },
  );

  await pressButton('Enter the password');
  await fillField('PDF password', 'wrong');
  await pressButton('Unlock');

  expect(await screen.findByText('This password doesn’t open the PDF.')).toBeOnTheScreen();
});

test('a dynamic form asks for a printed copy', async () => {
  await renderViewer({ isBundleable: false });

  expect(await screen.findByRole('button', { name: 'Add a printed copy' })).toBeOnTheScreen();
});

test('a document that is not in the safe is reported as deleted', async () => {
  await renderViewer({ id: 'other' });

  expect(await screen.findByText('This document was deleted')).toBeOnTheScreen();
});

test('a deletion warns when the procedures could not be checked', async () => {
  await renderViewer({}, { 'GET /procedures': new StubError(422, 'validation_failed') });

  await pressButton('More actions');
  await pressButton('Delete');

  expect(await screen.findByText(/haven’t been checked/)).toBeOnTheScreen();
});

test('a deletion removes the preview from the phone', async () => {
  const { device } = await renderViewer();

  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'Delete “Electricity bill”?' });
  await pressButton('Delete');

  await waitFor(() =>
    expect(device.services.fileStore.deleteTemporaryPath).toHaveBeenCalledWith('documents/bill'),
  );
});

test('saving a copy offline says so', async () => {
  const { device } = await renderViewer();
  await screen.findByText('Electricity bill');
  await act(() => device.setOnline(false));

  await pressButton('Save a copy');

  expect(screen.getAllByText('You are offline')).toHaveLength(2);
  expect(device.services.filePicker.saveFiles).not.toHaveBeenCalled();
});
