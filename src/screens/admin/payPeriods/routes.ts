import type { ScreenMap } from '../../../navigation/types';
import { LockHistoryScreen } from './LockHistoryScreen';
import { PayPeriodScreen } from './PayPeriodScreen';

export type PayPeriodsParamList = {
  PayPeriod: undefined;
  LockHistory: undefined;
};

export const payPeriodsScreens: ScreenMap<PayPeriodsParamList> = {
  PayPeriod: PayPeriodScreen,
  LockHistory: LockHistoryScreen,
};
