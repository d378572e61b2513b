import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { Dimensions, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useAnnouncement } from '../../hooks/announcement';
import { useHardwareBack } from '../../hooks/navigation';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { registerSheet, unregisterSheet } from '../../store/overlaySlice';
import {
  BACKDROP_OPACITY,
  HEIGHTS,
  MAX_WIDTHS,
  RADII,
  SCREEN_MARGIN,
  TRANSITION_MS,
} from '../../theme/metrics';
import { Text } from './Text';

const ANIMATION = { duration: TRANSITION_MS };
const RESIZE_LAYOUT_DELAY_MS = 500;

function Backdrop({ style, ...props }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[style, styles.backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
      accessibilityLabel={t('common.actions.close')}
      accessibilityHint={t('common.actions.close')}
    />
  );
}

// The library's own background and handle announce themselves in English, as sliders.
function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function SheetContent({ title, label = title, sideMargin, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingLeft: Math.max(0, insets.left - sideMargin) + SCREEN_MARGIN,
    paddingRight: Math.max(0, insets.right - sideMargin) + SCREEN_MARGIN,
    paddingBottom: insets.bottom + SCREEN_MARGIN,
  };
  useAnnouncement(label);
  return (
    <View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[styles.content, padding]}
    >
      {title ? (
        <Text variant="heading" role="heading" numberOfLines={3}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** The library can keep its old position when the window and the content change size together. */
function useSnapAfterResize(modalRef) {
  useEffect(() => {
    let timeoutId;
    const subscription = Dimensions.addEventListener('change', () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => modalRef.current.snapToIndex(0), RESIZE_LAYOUT_DELAY_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [modalRef]);
}

/**
 * A bottom sheet, open for as long as it is mounted. It needs a `title`, or else a `label` for screen
 * readers. Its content renders at the app's root, outside the form and navigation contexts.
 */
export function Sheet({ onClose, isDraggable = true, ...contentProps }) {
  const modalRef = useRef(null);
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(0, (width - MAX_WIDTHS.form) / 2);
  // The backdrop closes the sheet, so it keeps a full target at the sides or else at the top.
  const topMargin = sideMargin < HEIGHTS.touchTarget ? HEIGHTS.touchTarget : SCREEN_MARGIN;
  useHardwareBack(onClose);
  useSnapAfterResize(modalRef);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    dispatch(registerSheet());
    return () => {
      // Unmounting alone leaves a sheet on screen if its opening animation has not started.
      modal.dismiss();
      dispatch(unregisterSheet());
    };
  }, [dispatch]);

  // Unmounting also ends in onDismiss, by which time the owner may have opened another sheet.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={isDraggable}
      animationConfigs={ANIMATION}
      topInset={insets.top + topMargin}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: sideMargin }}
    >
      {/* A layout effect unregisters the scroll view while its ref is still attached. */}
      <BottomSheetScrollView focusHook={useLayoutEffect} keyboardShouldPersistTaps="handled">
        <SheetContent sideMargin={sideMargin} onClose={onClose} {...contentProps} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  backdrop: { backgroundColor: colours.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colours.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: RADII.pill,
    opacity: 0.4,
    backgroundColor: colours.placeholder,
  },
  content: { paddingTop: 4, gap: 10 },
}));
