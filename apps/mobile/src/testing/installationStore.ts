import type { InstallationStore } from '../storage/installationStore';

export function createInstallationStore(): InstallationStore {
  const flags = new Map<string, string>();
  return { getString: flags.get.bind(flags), setString: flags.set.bind(flags) };
}
