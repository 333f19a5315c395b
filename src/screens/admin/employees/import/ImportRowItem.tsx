import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../../components/buttons/Touchable';
import { Icon } from '../../../../components/images/Icon';
import { RowTitle } from '../../../../components/text/RowTitle';
import { Typography } from '../../../../components/text/Typography';
import type { ImportRow } from '../../../../redux/api';
import { sizes, spacing } from '../../../../themes';
import { joinDetails } from '../../../../utils/joinDetails';

interface ImportRowItemProps {
  row: ImportRow;
  isCreatingSite: boolean;
  onCreateSite(name: string): void;
}

export function ImportRowItem({
  row,
  isCreatingSite,
  onCreateSite,
}: ImportRowItemProps): ReactElement {
  const { t } = useTranslation('import');
  const { name, code, site, email, errorCode, duplicateOfRow } = row;
  const hasUnknownSite = errorCode === 'unknown_site';

  const content = (
    <>
      <Icon
        icon={errorCode ? CircleAlert : CircleCheck}
        size={22}
        color={errorCode ? 'danger' : 'success'}
      />
      <View style={styles.texts}>
        <RowTitle color={name ? 'text' : 'textSecondary'}>
          {name || t('noName')}
        </RowTitle>
        <Typography variant="caption" color="textSecondary" numberOfLines={3}>
          {joinDetails(code, site, email)}
        </Typography>
        {errorCode && (
          <Typography variant="caption" color="danger">
            {t(`rowErrors.${errorCode}`, { code, site, duplicateOfRow })}
          </Typography>
        )}
        {hasUnknownSite && (
          <Typography variant="label" color="success">
            {t('createSite')}
          </Typography>
        )}
      </View>
      <Typography variant="caption" color="textSecondary">
        {t('rowNumber', { row: row.row })}
      </Typography>
    </>
  );
  return hasUnknownSite ? (
    <Touchable
      disabled={isCreatingSite}
      onPress={() => onCreateSite(site)}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
