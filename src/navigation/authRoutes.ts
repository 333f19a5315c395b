import { CreateOrgScreen } from '../screens/auth/CreateOrgScreen';
import { JoinOrgScreen } from '../screens/auth/JoinOrgScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { StationSetupScreen } from '../screens/station/StationSetupScreen';
import type { ScreenMap } from './types';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  JoinOrg: undefined;
  CreateOrg: undefined;
  StationSetup: undefined;
};

export const authScreens: ScreenMap<AuthParamList> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  JoinOrg: JoinOrgScreen,
  CreateOrg: CreateOrgScreen,
  StationSetup: StationSetupScreen,
};
