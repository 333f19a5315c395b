import type { ScreenMap } from '../../../navigation/types';
import { ApiKeysScreen } from './ApiKeysScreen';

export type ApiKeysParamList = {
  ApiKeys: undefined;
};

export const apiKeysScreens: ScreenMap<ApiKeysParamList> = {
  ApiKeys: ApiKeysScreen,
};
