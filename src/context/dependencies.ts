import type {ComponentType, ReactElement} from 'react';
import type {ThemePreference} from '@ledger/settings';
import type {ServiceDependencies} from '@services/dependencies';
import {createRequiredContext} from './createRequiredContext';

export interface PagerProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  children: ReactElement[];
}

export interface DatePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  languageTag: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Inline: on every change. Dialog: once, on confirmation. */
  onChange(date: Date): void;
  /** Dialog only: the person cancelled. */
  onDismiss(): void;
}

export interface DatePickerAdapter {
  /** An inline picker is a plain view; a dialog opens itself when mounted. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}

export interface SystemSettings {
  /** Applies the theme to native views: pickers, dialogs and the keyboard. */
  applyTheme(preference: ThemePreference): void;
}

/** Everything that differs between a phone, the preview and a test. */
export interface AppDependencies extends ServiceDependencies {
  appVersion: string;
  systemSettings: SystemSettings;
  Pager: ComponentType<PagerProps>;
  datePicker: DatePickerAdapter;
}

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');
