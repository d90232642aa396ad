import { I18n } from 'i18n-js';
import { account } from './account';
import { activity } from './activity';
import { auth } from './auth';
import { branding } from './branding';
import { capture } from './capture';
import { clients } from './clients';
import { common } from './common';
import { documents } from './documents';
import { evidence } from './evidence';
import { expenses } from './expenses';
import { inventory } from './inventory';
import { payments } from './payments';
import { plans } from './plans';
import { portal } from './portal';
import { projects } from './projects';
import { reports } from './reports';
import { sync } from './sync';
import { tasks } from './tasks';
import { team } from './team';
import { uploads } from './uploads';

const en = {
  account,
  activity,
  auth,
  branding,
  capture,
  clients,
  common,
  documents,
  evidence,
  expenses,
  inventory,
  payments,
  plans,
  portal,
  projects,
  reports,
  sync,
  tasks,
  team,
  uploads,
};

const i18n = new I18n({ en }, { missingBehavior: 'error' });

// One pass, so that a `%{…}` inside a user's own text stays text.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_, name) => values[name]);

export const t = (key, values) => i18n.t(key, values);
