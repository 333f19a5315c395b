import SquarePen from 'lucide-react-native/icons/square-pen';
import type { AdminTab, ScreenMap } from '../../../navigation/types';
import { CorrectionsScreen } from './CorrectionsScreen';
import type { CorrectionDraft } from '../../../services/corrections/correction-draft';
import { CorrectMarkScreen } from './form/CorrectMarkScreen';
import { ReviewCountBadge } from './review/ReviewCountBadge';

export type CorrectionsParamList = {
  CorrectMark: CorrectionDraft;
};

export const correctionsScreens: ScreenMap<CorrectionsParamList> = {
  CorrectMark: CorrectMarkScreen,
};

export const correctionsTab: AdminTab = {
  name: 'Corrections',
  component: CorrectionsScreen,
  icon: SquarePen,
  badge: ReviewCountBadge,
};
