import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { showConfirmDialog, showMessageDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import { getOutcomeMessage } from '@/features/recording/problem-messages';
import type { Recorder } from '@/features/recording/recorder';
import { isReviewable } from '@/features/recording/video-list.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const EXIT_QUESTION = {
  title: 'Stop recording?',
  message: 'Your video and markers will be saved in the project, ready to review later.',
  confirmLabel: 'Stop and save',
  cancelLabel: 'Stay here'
};

/** Keeps the screen until the recording is saved, then opens its review unless the user left. */
export function useRecordingExit(recorder: Recorder): void {
  const { haptics } = useAppServices();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const status = useStore(recorder.store, state => state.status);
  const outcome = useStore(recorder.store, state => state.outcome);
  const exitActionRef = useRef<NavigationAction>(null);

  usePreventRemove(status !== 'idle' && status !== 'finished', async ({ data }) => {
    if (status === 'saving' || (await showConfirmDialog(EXIT_QUESTION))) {
      exitActionRef.current = data.action;
      await recorder.stopRecording();
    }
  });

  useEffect(() => {
    // Stop returns to `idle` when the camera never started.
    if (status === 'idle' && exitActionRef.current !== null) {
      navigation.dispatch(exitActionRef.current);
    }
  }, [status, navigation]);

  useEffect(() => {
    if (outcome === null || !isFocused) {
      return;
    }
    if (exitActionRef.current !== null) {
      navigation.dispatch(exitActionRef.current);
    } else if (isReviewable(outcome)) {
      navigation.replace('VideoReview', { draftId: outcome.draftId });
    } else {
      navigation.goBack();
    }
    const message = getOutcomeMessage(outcome);
    if (message !== null) {
      haptics.playHaptic('error');
      void showMessageDialog(message);
    }
  }, [outcome, isFocused, navigation, haptics]);
}
