import { TurboModuleRegistry } from 'react-native';

import { getDevApiOrigin } from './devApiOrigin';

function setScriptUrl(scriptURL: string) {
  const sourceCode = { getConstants: () => ({ scriptURL }) };
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(sourceCode);
}

test("uses port 8000 on Metro's host", () => {
  setScriptUrl('http://192.0.2.10:8081/index.bundle?platform=ios');

  expect(getDevApiOrigin()).toBe('http://192.0.2.10:8000');
});

test('rejects an embedded bundle', () => {
  setScriptUrl('file:///Liasse.app/main.jsbundle');

  expect(getDevApiOrigin).toThrow('must be served by Metro');
});
