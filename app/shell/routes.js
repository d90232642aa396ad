// Each area lists its screens as { name, path, component }, and optionally:
//
//   needs    the capability that a role must have for the screen to exist
//   tab      true for a bottom tab, with an `icon`
//   menu     the group of More and of the side rail that lists it, with an `icon`
//   parent   the side rail entry to highlight, for a screen that has none of its own
//   feature  the plan feature without which its menu entry shows a lock
//   black    true for a screen that is black in both themes, which the status bar then matches
//   options  React Navigation's screen options
import { routes as account } from '../account/routes';
import { routes as activity } from '../activity/routes';
import { routes as branding } from '../branding/routes';
import { routes as capture } from '../capture/routes';
import { routes as clients } from '../clients/routes';
import { routes as documents } from '../documents/routes';
import { routes as evidence } from '../evidence/routes';
import { routes as expenses } from '../expenses/routes';
import { routes as inventory } from '../inventory/routes';
import { routes as more } from '../more/routes';
import { routes as payments } from '../payments/routes';
import { routes as plans } from '../plans/routes';
import { routes as projects } from '../projects/routes';
import { routes as reports } from '../reports/routes';
import { routes as sync } from '../sync/routes';
import { routes as team } from '../team/routes';

// In the order of the tabs and menus.
const routes = [
  projects,
  capture,
  documents,
  more,
  evidence,
  payments,
  clients,
  expenses,
  inventory,
  reports,
  branding,
  team,
  activity,
  plans,
  sync,
  account,
].flat();

export const tabs = routes.filter((route) => route.tab);
export const screens = routes.filter((route) => !route.tab);

export const openTo = (access, list) => list.filter(({ needs }) => !needs || access.can(needs));
