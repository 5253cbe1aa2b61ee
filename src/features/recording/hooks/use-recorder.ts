import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppServices } from '@/db/app-services';
import { Recorder } from '@/features/recording/recorder';

/** Creates a recorder that pauses in the background and saves its recording on unmount. */
export function useRecorder(projectId: string): Recorder {
  const services = useAppServices();
  const [recorder] = useState(() => new Recorder(services, projectId));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      // The iOS camera keeps recording while the app is only `inactive`.
      if (appState === 'background') {
        void recorder.interruptRecording();
      }
    });
    return () => {
      subscription.remove();
      void recorder.stopRecording();
    };
  }, [recorder]);

  return recorder;
}
