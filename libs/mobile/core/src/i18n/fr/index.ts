import { auth } from './auth';
import { common } from './common';
import { documents } from './documents';
import { errors } from './errors';
import { home } from './home';
import { intake } from './intake';
import { lock } from './lock';
import { organizations } from './organizations';
import { procedures } from './procedures';
import { reminders } from './reminders';
import { settings } from './settings';
import { shares } from './shares';

export const fr = {
  auth,
  common,
  documents,
  errors,
  home,
  intake,
  lock,
  organizations,
  procedures,
  reminders,
  settings,
  shares,
};
