import { renderAndroidPolicy, renderIosPolicy } from './pinning';

const settings = { host: 'api.liasse.fr', pins: ['current', 'backup'] };

test('pins the host to every key on Android', () => {
  expect(renderAndroidPolicy(settings).replace(/\n\s*/g, '')).toContain(
    '>api.liasse.fr</domain><pin-set>' +
      '<pin digest="SHA-256">current</pin><pin digest="SHA-256">backup</pin></pin-set>',
  );
});

test('pins the host to every key on iOS', () => {
  expect(JSON.parse(renderIosPolicy(settings)).NSPinnedDomains).toEqual({
    'api.liasse.fr': {
      NSPinnedLeafIdentities: [
        { 'SPKI-SHA256-BASE64': 'current' },
        { 'SPKI-SHA256-BASE64': 'backup' },
      ],
    },
  });
});
