import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DialogContext } from '../../hooks/feedback';
import { selectHasOpenSheet } from '../../store/overlaySlice';
import { Dialog } from '../ui/Dialog';
import { Toast } from '../ui/Toast';

/**
 * Stacks screens, sheets, dialogs and the toast in one view tree, which the lock can cover. While
 * `isSuspended`, dialogs and the toast are deferred, since they announce their text when mounted.
 */
export function OverlayHost({ isSuspended, children }) {
  const hasOpenSheet = useSelector(selectHasOpenSheet);
  const [dialogQueue, setDialogQueue] = useState([]);
  const [dialog] = dialogQueue;

  const showDialog = useCallback((props) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setDialogQueue((queue) => [...queue, { props, resolve }]));
  }, []);

  function answerDialog(value) {
    setDialogQueue((queue) => queue.filter((other) => other !== dialog));
    dialog.resolve(value);
  }

  return (
    <DialogContext value={showDialog}>
      <View style={styles.layer} aria-hidden={Boolean(dialog)} collapsable={false}>
        <BottomSheetModalProvider>
          <View style={styles.layer} aria-hidden={hasOpenSheet} collapsable={false}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </View>
      {dialog && !isSuspended && <Dialog {...dialog.props} onAnswer={answerDialog} />}
      {!isSuspended && <Toast />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
