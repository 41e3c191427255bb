import { render } from '@testing-library/react-native';
import Pdf, { type PdfProps } from 'react-native-pdf';

import { setPlatform } from '../testing/platform';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

async function renderPdf(onPageChange = jest.fn()): Promise<PdfProps> {
  await render(
    <PdfView
      uri="file:///cache/Remise%3A%2050%25.pdf"
      backgroundColor="white"
      onPageChange={onPageChange}
      onError={jest.fn()}
    />,
  );
  return jest.mocked(Pdf).mock.lastCall![0];
}

test.each([
  ['ios', '/cache/Remise%3A%2050%25.pdf'],
  ['android', 'file:///cache/Remise%3A%2050%25.pdf'],
] as const)('is still encoded after the library decodes it on %s', async (platform, expected) => {
  setPlatform(platform);

  const { uri } = (await renderPdf()).source as { uri: string };

  expect(decodeURIComponent(uri.replace('file://', ''))).toBe(expected);
});

test('does not trust all certificates', async () => {
  expect((await renderPdf()).trustAllCerts).toBe(false);
});

test('reports the page count on load', async () => {
  const onPageChange = jest.fn();
  const props = await renderPdf(onPageChange);

  props.onLoadComplete?.(3, '', { width: 1, height: 1 });

  expect(onPageChange).toHaveBeenCalledWith(1, 3);
});
