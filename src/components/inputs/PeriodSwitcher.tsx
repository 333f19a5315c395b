import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../text/Typography';

interface PeriodSwitcherProps {
  title: string;
  subtitle?: string;
  hasNext: boolean;
  onPrevious(): void;
  onNext(): void;
}

export function PeriodSwitcher({
  title,
  subtitle,
  hasNext,
  onPrevious,
  onNext,
}: PeriodSwitcherProps): ReactElement {
  const { t } = useTranslation('markRow');
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('earlier')}
        onPress={onPrevious}
      />
      <View style={styles.titles}>
        <Typography
          role="heading"
          variant="button"
          color="success"
          align="center"
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary" align="center">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('later')}
        isDisabled={!hasNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
  },
  titles: { flex: 1 },
});
