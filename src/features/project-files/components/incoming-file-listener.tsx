import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';

import { useIsModalOpen } from '@/components/ui/modal-stack';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { createOpenImportAction } from '@/features/project-files/import-navigation';
import type { ExternalFile } from '@/platform/services/file-exchange';

/** Another screen on top would interrupt the work of these routes. */
const BLOCKING_ROUTE_NAMES = ['RecordSession', 'ImportProject'];

/**
 * Opens the files that other apps send, in order of arrival. A file waits for a recording, an
 * import or an open sheet or dialog to end. Render it inside the navigation container.
 */
export function IncomingFileListener(): null {
  const { incomingFiles } = useAppServices();
  const navigation = use(NavigationContainerRefContext);
  const isModalOpen = useIsModalOpen();
  const queueRef = useRef<ExternalFile[]>([]);

  const openNextFile = useEffectEvent(() => {
    const route = navigation?.isReady() ? navigation.getCurrentRoute() : undefined;
    if (route === undefined || isModalOpen) {
      return;
    }
    const isRejectedImport = route.params !== undefined && 'isRejected' in route.params;
    const isBlocked = BLOCKING_ROUTE_NAMES.includes(route.name) && !isRejectedImport;
    const file = isBlocked ? undefined : queueRef.current.shift();
    if (file) {
      navigation?.dispatch(createOpenImportAction(route.name, file));
    }
  });

  const enqueueFile = useEffectEvent((file: ExternalFile) => {
    queueRef.current.push(file);
    openNextFile();
    if (queueRef.current.includes(file) && navigation?.isReady()) {
      showSnackbar('The file will open when you finish here.');
    }
  });

  useEffect(() => {
    void incomingFiles.getLaunchFile().then(file => file && enqueueFile(file));
    return incomingFiles.addFileListener(file => enqueueFile(file));
  }, [incomingFiles]);

  useEffect(() => navigation?.addListener('state', () => openNextFile()), [navigation]);
  useEffect(() => openNextFile(), [isModalOpen]);

  return null;
}
