import activity from './activity.json';
import alerts from './alerts.json';
import auth from './auth.json';
import common from './common.json';
import devices from './devices.json';
import errors from './errors.json';
import feed from './feed.json';
import forest from './forest.json';
import garden from './garden.json';
import items from './items.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import recap from './recap.json';
import sessions from './sessions.json';
import settings from './settings.json';
import teams from './teams.json';
import units from './units.json';
import wardrobe from './wardrobe.json';
import widgets from './widgets.json';

export const ja = {
  activity,
  alerts,
  auth,
  common,
  devices,
  errors,
  feed,
  forest,
  garden,
  items,
  onboarding,
  paywall,
  recap,
  sessions,
  settings,
  teams,
  units,
  wardrobe,
  widgets,
};
