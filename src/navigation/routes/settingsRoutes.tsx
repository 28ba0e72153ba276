import { AboutScreen } from '../../screens/settings/AboutScreen';
import {
  EditProfileScreen,
  type ProfileEditorRoute,
} from '../../screens/settings/EditProfileScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TargetsScreen } from '../../screens/settings/TargetsScreen';
import { Stack } from '../stack';

export type SettingsParams = Record<ProfileEditorRoute, undefined> & {
  Settings: undefined;
  Targets: undefined;
  About: undefined;
  Privacy: undefined;
  Restore: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditGoalWeight" component={EditProfileScreen} />
    <Stack.Screen name="EditHeight" component={EditProfileScreen} />
    <Stack.Screen name="EditBirthYear" component={EditProfileScreen} />
    <Stack.Screen name="EditSex" component={EditProfileScreen} />
    <Stack.Screen name="EditActivityLevel" component={EditProfileScreen} />
    <Stack.Screen name="Targets" component={TargetsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);

/** Registered before onboarding too, so these screens cannot call `useProfile`. */
export const restoreRoutes = <></>;
