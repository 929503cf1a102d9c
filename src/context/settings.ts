import type {Settings} from '@ledger/settings';
import {createRequiredContext} from './createRequiredContext';

export const [SettingsContext, useSettings] =
  createRequiredContext<Settings>('SettingsContext');
