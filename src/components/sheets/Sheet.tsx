import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { ThemeProvider, useTheme } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import {
  darkSheetTheme,
  lightSheetTheme,
  radii,
  sizes,
  spacing,
  useThemeColors,
} from '../../themes';
import { Typography } from '../text/Typography';
import { SheetDialog, type SheetDialogHandle } from './SheetDialog';

const animationConfigs = { duration: 220 };
const tallSnapPoints = ['90%'];
const backdropAppearance = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  opacity: 0.6,
};

interface SheetProps {
  title: string;
  description?: string;
  /** `list` gives a tall sheet whose child is its own scrolling list. */
  layout?: 'content' | 'list';
  /** False leaves closing to the sheet's own buttons, so that a stray tap or swipe loses nothing. */
  isDismissible?: boolean;
  /** Called when the user dismisses the sheet; the owner then unmounts it. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a
 * portal, outside the screen's navigation context.
 */
export function Sheet({
  title,
  description,
  layout = 'content',
  isDismissible = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const theme = useTheme().dark ? darkSheetTheme : lightSheetTheme;
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const dialogRef = useRef<SheetDialogHandle>(null);
  const isList = layout === 'list';

  function requestClose(): void {
    if (isDismissible) {
      onClose();
    }
  }

  useAndroidBackButton(requestClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    // The portal mounts the dialog later and keeps it through the closing animation.
    const closeDialog = () => dialogRef.current?.markClosed();
    return closeDialog;
  }, []);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows an unmount.
    if (modalRef.current !== null) {
      onClose();
    }
  }

  const header = (
    <View style={styles.header}>
      <Typography role="heading" variant="heading" align="center">
        {title}
      </Typography>
      {description ? (
        <Typography color="textSecondary" align="center">
          {description}
        </Typography>
      ) : null}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      animationConfigs={animationConfigs}
      enableDynamicSizing={!isList}
      enableContentPanningGesture={!isList}
      snapPoints={isList ? tallSnapPoints : undefined}
      topInset={insets.top + spacing.sm}
      enablePanDownToClose={isDismissible}
      backdropComponent={isDismissible ? Backdrop : KeyboardBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{
        marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2),
      }}
      onDismiss={handleDismiss}
    >
      <ThemeProvider value={theme}>
        {isList ? (
          <SheetDialog
            ref={dialogRef}
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[styles.list, { paddingBottom: insets.bottom }]}
          >
            {header}
            {children}
          </SheetDialog>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <SheetDialog
              ref={dialogRef}
              aria-label={title}
              onAccessibilityEscape={requestClose}
              style={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {header}
              {children}
            </SheetDialog>
          </BottomSheetScrollView>
        )}
      </ThemeProvider>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <BottomSheetBackdrop
      {...props}
      {...backdropAppearance}
      accessibilityLabel={t('dismiss')}
      accessibilityHint={t('dismissHint')}
    />
  );
}

/** A tap hides the keyboard and leaves the sheet at its only snap point. */
function KeyboardBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...backdropAppearance}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      pressBehavior={0}
      onPress={Keyboard.dismiss}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const backgroundColor = useThemeColors().sheet;
  return <View style={[style, styles.background, { backgroundColor }]} />;
}

function Handle(): ReactElement {
  const backgroundColor = useThemeColors().statusOut;
  return <View style={[styles.handle, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    opacity: 0.6,
  },
  header: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  content: { gap: spacing.lg, paddingHorizontal: sizes.gutter },
  list: { flex: 1, gap: spacing.md },
});
