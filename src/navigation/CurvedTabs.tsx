import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { CurvedBottomBarExpo } from 'react-native-curved-bottom-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../components/buttons/Touchable';
import { Icon, type IconComponent } from '../components/images/Icon';
import { Typography } from '../components/text/Typography';
import { spacing, useThemeColors } from '../themes';

export interface CurvedTab {
  name: string;
  label: string;
  icon: IconComponent;
  component: ComponentType;
}

interface TabRenderProps {
  routeName: string;
  selectedTab: string;
}

// The library's declarations target React Navigation 6 and do not resolve with version 7.
const { Navigator, Screen } = CurvedBottomBarExpo as unknown as {
  Navigator: ComponentType<{
    initialRouteName: string;
    screenOptions: BottomTabNavigationOptions;
    width: number;
    height: number;
    circleWidth: number;
    bgColor: string;
    borderColor: string;
    borderWidth: number;
    style: StyleProp<ViewStyle>;
    renderCircle(): ReactElement;
    tabBar(props: TabRenderProps): ReactElement;
    children: ReactNode;
  }>;
  Screen: ComponentType<{
    name: string;
    position: 'LEFT' | 'RIGHT';
    component: ComponentType;
  }>;
};

interface CurvedTabsProps {
  leftTab: CurvedTab;
  rightTab: CurvedTab;
  /** Sits in the bar's notch. */
  centerButton: ReactElement;
  /** Navigates to a tab. The library's own callback uses a signature that React Navigation 7 deprecates. */
  onSelect(name: string): void;
}

export function CurvedTabs({
  leftTab,
  rightTab,
  centerButton,
  onSelect,
}: CurvedTabsProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  function renderTab({ routeName, selectedTab }: TabRenderProps): ReactElement {
    const { label, icon } = routeName === leftTab.name ? leftTab : rightTab;
    const isSelected = routeName === selectedTab;
    const color = isSelected ? 'success' : 'textSecondary';
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={() => onSelect(routeName)}
        style={styles.tab}
      >
        <Icon icon={icon} size={22} color={color} />
        <Typography variant="small" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </Typography>
      </Touchable>
    );
  }

  return (
    <>
      <Navigator
        initialRouteName={leftTab.name}
        screenOptions={{ headerShown: false }}
        width={width}
        height={72}
        circleWidth={60}
        bgColor={colors.tabBar}
        borderColor={colors.border}
        borderWidth={1}
        style={styles.bar}
        renderCircle={() => centerButton}
        tabBar={renderTab}
      >
        <Screen
          name={leftTab.name}
          position="LEFT"
          component={leftTab.component}
        />
        <Screen
          name={rightTab.name}
          position="RIGHT"
          component={rightTab.component}
        />
      </Navigator>
      <View
        style={[
          styles.inset,
          { height: insets.bottom + 1, backgroundColor: colors.tabBar },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The library's default floats the bar over the end of the screen's content.
  bar: { position: 'relative' },
  tab: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  // Overlaps the bottom edge of the bar's outline.
  inset: { marginTop: -1 },
});
