import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { Icon } from '../components/images/Icon';
import { Typography } from '../components/text/Typography';
import { sizes, spacing, useThemeColors } from '../themes';
import { adminTabs } from './adminRoutes';

/** Below this width, tabs share the bar by label length so that every label fits. */
const minEqualTabsWidth = 375;

export function AdminTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('app');
  const colors = useThemeColors();
  const { width, fontScale } = useWindowDimensions();
  const hasEqualTabs = width / fontScale >= minEqualTabsWidth;

  function selectTab(index: number): void {
    const { key, name } = state.routes[index];
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.tabBar,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {adminTabs.map(({ name, icon, badge: Badge }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'success' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={[styles.tab, hasEqualTabs && styles.equalTab]}
            >
              <Icon icon={icon} size={22} color={color} />
              <Typography
                variant="small"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(`tabs.${name}`)}
              </Typography>
              {Badge && (
                <View style={styles.badge}>
                  <Badge />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  equalTab: { flexBasis: 0 },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: spacing.xs },
  label: { fontSize: 11 },
});
