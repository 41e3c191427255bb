import type { Area } from '../navigation/types';
import { ShareComposerScreen } from './composer/ShareComposerScreen';
import { ShareDetailsScreen } from './details/ShareDetailsScreen';
import { SharesBackground } from './SharesBackground';

export type SharesTabParams = undefined;

export type SharesParams = {
  ShareComposer: { documentIds: string[] };
  /** Only the composer passes `creation`: the server keeps no readable copy of the code. */
  ShareDetails: { shareId: string; creation?: { code: string | null } };
};

export const sharesArea: Area<SharesParams> = {
  screens: { ShareComposer: ShareComposerScreen, ShareDetails: ShareDetailsScreen },
  writes: [],
  Background: SharesBackground,
};
