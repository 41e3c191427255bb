import type { Connection } from '@liasse/api-client';
import type { FileTransfer, LocalFile } from '@liasse/core';
import { createFakeDevice, type ApiStubs } from '@liasse/core/testing';
import type { UploadPreset } from '@liasse/features';
import { acceptUpload, createTestChanges, createTestFile } from '@liasse/features/testing';
import { useState, type ReactElement } from 'react';
import { Button } from '@liasse/ui';
import { AddDocumentsMenu } from '../intake/AddDocumentsMenu';
import { IntakeBackground } from '../intake/queue/IntakeBackground';
import { QueuedUploads } from '../intake/QueuedUploads';
import { intakeArea } from '../intake/routes';
import { UpgradeSheet } from '../settings/upgrade/UpgradeSheet';
import { renderScreen, type RenderedScreen } from './renderScreen';
import { pressButton } from './userActions';

const EDF = {
  id: 'connection-1',
  orgName: 'EDF',
  monogram: 'EDF',
  universe: 'energy',
} satisfies Partial<Connection>;

interface IntakeOptions {
  preset?: UploadPreset;
  /** What the picker and the scanner return. */
  files?: LocalFile[];
  stubs?: ApiStubs;
}

interface RenderedIntake extends RenderedScreen {
  uploadFiles: jest.MockedFunction<FileTransfer['uploadFiles']>;
}

/** Renders a screen with the add menu open and the queued uploads, above the intake screens. */
export async function renderIntake(options: IntakeOptions = {}): Promise<RenderedIntake> {
  const { files = [createTestFile()], stubs, preset } = options;
  const device = createFakeDevice();
  const { filePicker, scanner, fileTransfer } = device.services;
  const uploadFiles = jest.mocked(fileTransfer.uploadFiles).mockImplementation(acceptUpload());
  jest
    .mocked(filePicker.pickFiles)
    .mockResolvedValue(files.map((file) => ({ status: 'copied', file })));
  jest.mocked(scanner.scanPages).mockResolvedValue({ status: 'scanned', pages: files });

  function CallerScreen(): ReactElement {
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    return (
      <>
        <Button label="Add" onPress={() => setIsMenuOpen(true)} />
        <AddDocumentsMenu
          preset={preset}
          visible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
        <QueuedUploads />
        <IntakeBackground />
        <UpgradeSheet />
      </>
    );
  }

  const app = await renderScreen(CallerScreen, {
    device,
    screens: intakeArea.screens,
    destinations: ['DocumentViewer'],
    stubs: {
      'GET /document-changes': createTestChanges([]),
      'GET /connections': { items: [EDF] },
      ...stubs,
    },
  });
  await pressButton('Add');
  return { ...app, uploadFiles };
}
