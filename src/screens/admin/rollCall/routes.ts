import type { ScreenMap } from '../../../navigation/types';
import { RollCallScreen } from './RollCallScreen';

export type RollCallParamList = {
  RollCall: undefined;
};

export const rollCallScreens: ScreenMap<RollCallParamList> = {
  RollCall: RollCallScreen,
};
