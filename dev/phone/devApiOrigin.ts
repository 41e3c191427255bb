import { type TurboModule, TurboModuleRegistry } from 'react-native';

const API_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The API runs on the machine that served the bundle. */
export function getDevApiOrigin(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const { scriptURL } = sourceCode.getConstants();
  const host = /^https?:\/\/([^/]+?)(:\d+)?\//.exec(scriptURL)?.[1];
  if (!host) throw new Error(`The dev entry must be served by Metro; scriptURL is "${scriptURL}"`);
  return `http://${host}:${API_PORT}`;
}
