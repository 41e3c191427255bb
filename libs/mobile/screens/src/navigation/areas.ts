import { documentsArea } from '../documents/routes';
import { homeArea } from '../home/routes';
import { intakeArea } from '../intake/routes';
import { lockArea } from '../lock/routes';
import { organizationsArea } from '../organizations/routes';
import { proceduresArea } from '../procedures/routes';
import { remindersArea } from '../reminders/routes';
import { settingsArea } from '../settings/routes';
import { sharesArea } from '../shares/routes';

export const AREAS = [
  homeArea,
  documentsArea,
  intakeArea,
  proceduresArea,
  remindersArea,
  sharesArea,
  organizationsArea,
  settingsArea,
  lockArea,
];
