import type { ConsentRequest, Organization, Universe } from '@liasse/api-client';
import { deleteInfoEntryWrite, saveInfoEntryWrite, type LocalInfoEntry } from '@liasse/features';
import type { Area } from '../navigation/types';
import { CatalogueScreen } from './connect/CatalogueScreen';
import { ConsentScreen } from './connect/ConsentScreen';
import { CredentialsScreen } from './connect/CredentialsScreen';
import { OrganizationsBackground } from './OrganizationsBackground';
import { InfoEditorScreen } from './sheet/InfoEditorScreen';
import { OrganizationScreen } from './sheet/OrganizationScreen';
import { UniverseScreen } from './UniverseScreen';

export type OrganizationsParams = {
  Universe: { universe: Universe };
  Catalogue: { universe: Universe } | undefined;
  /** `connectionId` is set to reconnect. */
  Credentials: { organization: Organization; connectionId?: string };
  /** An abandoned consent removes the connection if `isNewConnection`. */
  Consent: { connectionId: string; request: ConsentRequest; isNewConnection: boolean };
  /** `screen` selects the tab. */
  Organization: { connectionId: string; screen?: 'OrganizationDocuments' | 'OrganizationTasks' };
  InfoEditor: { connectionId: string; entry?: LocalInfoEntry };
};

export const organizationsArea: Area<OrganizationsParams> = {
  screens: {
    Universe: UniverseScreen,
    Catalogue: CatalogueScreen,
    Credentials: CredentialsScreen,
    Consent: ConsentScreen,
    Organization: OrganizationScreen,
    InfoEditor: InfoEditorScreen,
  },
  writes: [saveInfoEntryWrite, deleteInfoEntryWrite],
  Background: OrganizationsBackground,
};
