export const settingsRoutes = {
  Settings: () =>
    require('../../features/settings/SettingsScreen').SettingsScreen,
};
