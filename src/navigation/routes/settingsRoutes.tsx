import { AboutScreen } from '../../screens/settings/AboutScreen';
import { DeleteDataScreen } from '../../screens/settings/DeleteDataScreen';
import {
  EditProfileScreen,
  type ProfileEditorRoute,
} from '../../screens/settings/EditProfileScreen';
import { ExportScreen } from '../../screens/settings/ExportScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { RestoreScreen } from '../../screens/settings/RestoreScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TargetsScreen } from '../../screens/settings/TargetsScreen';
import { Stack } from '../stack';

export type SettingsParams = Record<ProfileEditorRoute, undefined> & {
  Settings: undefined;
  Targets: undefined;
  About: undefined;
  Privacy: undefined;
  Export: undefined;
  Restore: undefined;
  DeleteData: undefined;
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
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
  </>
);

/** Registered before onboarding too, so these screens cannot call `useProfile`. */
export const restoreRoutes = <Stack.Screen name="Restore" component={RestoreScreen} />;
