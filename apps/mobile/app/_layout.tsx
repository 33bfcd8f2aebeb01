export { RootStack as default } from '@/shell/RootStack';

// Puts the tabs below a screen that a deep link opens, so that going back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
