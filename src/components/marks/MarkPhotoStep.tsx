import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getOppositeType,
  type MarkChoice,
  type MarkType,
} from '../../services/marks/mark-rules';
import { Button } from '../buttons/Button';
import { PhotoStep } from '../camera/PhotoStep';

/** Leaves time to read the type and switch it before the photo is taken. */
export const typeSwitchDelayMs = 2_000;

interface MarkPhotoStepProps {
  employeeName: string;
  nextType: MarkType;
  /** True when the organisation's shifts can run past midnight. */
  canSwitchType: boolean;
  onCaptured(choice: MarkChoice, photoUri: string): void;
  onBack(): void;
}

/** The photo step of a mark, at a station or on an employee's own phone. */
export function MarkPhotoStep({
  employeeName,
  nextType,
  canSwitchType,
  onCaptured,
  onBack,
}: MarkPhotoStepProps): ReactElement {
  const { t } = useTranslation('marking');
  const [type, setType] = useState(nextType);
  const [isCaptured, setIsCaptured] = useState(false);
  const [firstName] = employeeName.split(' ');
  const otherType = getOppositeType(type);

  return (
    <PhotoStep
      title={t('greeting', { name: firstName })}
      subtitle={t(`instruction.${type}`)}
      footnote={t('photoNotice')}
      captureDelayMs={canSwitchType ? typeSwitchDelayMs : 0}
      onCaptured={({ uri }) => {
        setIsCaptured(true);
        onCaptured({ type, typeOverridden: type !== nextType }, uri);
      }}
      onBack={onBack}
    >
      {canSwitchType && (
        <Button
          label={t(`switchTo.${otherType}`)}
          icon={ArrowLeftRight}
          variant="link"
          isDisabled={isCaptured}
          onPress={() => setType(otherType)}
        />
      )}
    </PhotoStep>
  );
}
