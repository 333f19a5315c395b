import { CreateOrgScreen } from '../screens/auth/CreateOrgScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { ScreenMap } from './types';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  CreateOrg: undefined;
};

export const authScreens: ScreenMap<AuthParamList> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  CreateOrg: CreateOrgScreen,
};
