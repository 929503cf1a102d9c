import type {en} from './en';
import common from './es/common.json';
import ledger from './es/ledger.json';
import errors from './es/errors.json';
import onboarding from './es/onboarding.json';
import hub from './es/hub.json';
import entry from './es/entry.json';
import containers from './es/containers.json';
import savings from './es/savings.json';
import crypto from './es/crypto.json';
import investments from './es/investments.json';
import history from './es/history.json';
import insights from './es/insights.json';
import settings from './es/settings.json';
import reminders from './es/reminders.json';
import backup from './es/backup.json';
import csv from './es/csv.json';

export const es: typeof en = {
  common,
  ledger,
  errors,
  onboarding,
  hub,
  entry,
  containers,
  savings,
  crypto,
  investments,
  history,
  insights,
  settings,
  reminders,
  backup,
  csv,
};
