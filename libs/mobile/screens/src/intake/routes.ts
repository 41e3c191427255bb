import { uploadWrite, type BatchEntry, type UploadPreset } from '@liasse/features';
import type { Area } from '../navigation/types';
import { UploadProgressScreen } from './progress/UploadProgressScreen';
import { IntakeBackground } from './queue/IntakeBackground';
import { ScanScreen } from './scan/ScanScreen';
import { UploadScreen } from './upload/UploadScreen';

type FormParams = { batchId: string; preset?: UploadPreset };

export type IntakeParams = {
  Upload: FormParams;
  Scan: FormParams;
  UploadProgress: { batchId: string; entries: BatchEntry[] };
};

export const intakeArea: Area<IntakeParams> = {
  screens: { Upload: UploadScreen, Scan: ScanScreen, UploadProgress: UploadProgressScreen },
  writes: [uploadWrite],
  Background: IntakeBackground,
};
