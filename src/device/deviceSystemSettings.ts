import {Appearance} from 'react-native';
import type {SystemSettings} from '@context/dependencies';

export const deviceSystemSettings: SystemSettings = {
  applyTheme(preference) {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  },
};
