import { useRoute } from '@react-navigation/native';

import { useAsyncAction, type AsyncAction } from '@/components/hooks/use-async-action';
import { useAppServices } from '@/db/app-services';
import { createOpenImportAction } from '@/features/project-files/import-navigation';
import { useAppNavigation } from '@/navigation/use-app-navigation';

/** Lets the user pick a file and opens it on the Import screen, in place of an earlier import. */
export function useImportPicker(): AsyncAction<[]> {
  const { filePicker } = useAppServices();
  const navigation = useAppNavigation();
  const route = useRoute();

  return useAsyncAction(async () => {
    // File providers do not know the MIME type of a project file, so its content decides.
    const [file] = await filePicker.pickFiles({ mimeType: '*/*' });
    if (file) {
      navigation.dispatch(createOpenImportAction(route.name, file));
    }
  });
}
