import { CreateOrgScreen } from '../screens/auth/CreateOrgScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { JoinOrgScreen } from '../screens/auth/JoinOrgScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { StationSetupScreen } from '../screens/station/StationSetupScreen';
import type { ScreenMap } from './types';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  JoinOrg: undefined;
  CreateOrg: undefined;
  StationSetup: undefined;
};

export const authScreens: ScreenMap<AuthParamList> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  JoinOrg: JoinOrgScreen,
  CreateOrg: CreateOrgScreen,
  StationSetup: StationSetupScreen,
};
