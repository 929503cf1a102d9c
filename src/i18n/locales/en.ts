import common from './en/common.json';
import ledger from './en/ledger.json';
import errors from './en/errors.json';
import onboarding from './en/onboarding.json';
import hub from './en/hub.json';
import entry from './en/entry.json';
import containers from './en/containers.json';
import savings from './en/savings.json';
import crypto from './en/crypto.json';
import investments from './en/investments.json';
import history from './en/history.json';
import insights from './en/insights.json';
import settings from './en/settings.json';
import reminders from './en/reminders.json';
import backup from './en/backup.json';
import csv from './en/csv.json';

export const en = {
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
