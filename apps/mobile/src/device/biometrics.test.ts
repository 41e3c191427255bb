import ReactNativeBiometrics from 'react-native-biometrics';

import { biometrics } from './biometrics';

jest.mock('react-native-biometrics');

const sensor = jest.mocked(ReactNativeBiometrics.prototype);
const prompt = { message: 'Déverrouiller', cancelLabel: 'Annuler' };

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'face_id'],
  [{ available: true, biometryType: 'TouchID' }, 'touch_id'],
  [{ available: true, biometryType: 'Biometrics' }, 'generic'],
  [{ available: false }, null],
] as const)('reports the sensor %j as %s', async (result, expected) => {
  sensor.isSensorAvailable.mockResolvedValue(result);

  expect(await biometrics.getKind()).toBe(expected);
});

test('creates a key on enrolment', async () => {
  await biometrics.enroll();

  expect(sensor.createKeys).toHaveBeenCalled();
});

test('deletes the key on unenrolment', async () => {
  await biometrics.unenroll();

  expect(sensor.deleteKeys).toHaveBeenCalled();
});

test.each([true, false])('authenticates as %s when signing does', async (success) => {
  sensor.createSignature.mockResolvedValue({ success });

  expect(await biometrics.authenticate(prompt)).toBe(success);
});

test('does not authenticate during a sensor lockout', async () => {
  sensor.createSignature.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate(prompt)).toBe(false);
});
