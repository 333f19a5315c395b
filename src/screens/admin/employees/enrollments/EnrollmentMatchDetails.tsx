import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../../../components/images/Icon';
import { Typography } from '../../../../components/text/Typography';
import type { EnrollmentMatch } from '../../../../redux/api';
import { spacing, useThemeColors, type ColorName } from '../../../../themes';

interface Finding {
  icon: IconComponent;
  color: ColorName;
  text: string;
}

/** What an enrollment matched, and what approving it would do. */
export function EnrollmentMatchDetails({
  match,
}: {
  match: EnrollmentMatch | undefined;
}): ReactElement {
  const { t } = useTranslation('enrollment');
  const colors = useThemeColors();

  function listFindings(): Finding[] {
    if (!match) {
      return [
        { icon: UserPlus, color: 'textSecondary', text: t('match.none') },
      ];
    }
    const { name, code, status } = match.employee;
    const findings: Finding[] = [
      {
        icon: Link,
        color: 'textSecondary',
        text: t(`match.${match.field}`, { name, code }),
      },
      match.isSamePin
        ? { icon: CircleCheck, color: 'success', text: t('match.samePin') }
        : { icon: TriangleAlert, color: 'warning', text: t('match.otherPin') },
    ];
    if (status === 'inactive') {
      findings.push({
        icon: TriangleAlert,
        color: 'warning',
        text: t('match.inactive'),
      });
    }
    return findings;
  }

  return (
    <View style={[styles.findings, { borderColor: colors.border }]}>
      {listFindings().map(({ icon, color, text }) => (
        <View key={text} style={styles.finding}>
          <Icon icon={icon} size={18} color={color} />
          <Typography variant="caption" style={styles.text}>
            {text}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  findings: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  finding: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
