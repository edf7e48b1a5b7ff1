import {useProvided} from '@providers/ServicesProvider';
import {
  checkBackupSize,
  planRestore,
  restore,
  writeBackup,
  type RestorePlan,
} from '@services/backup';
import {getDocumentAsync} from 'expo-document-picker';

export function useBackup() {
  const {services, store, sync} = useProvided();
  return {
    share: () => services.sharing.share(writeBackup(store)),

    /** Null where the user picks nothing. */
    async pick() {
      // Any type: mail and chat apps hand JSON files over under all sorts.
      const file = (await getDocumentAsync()).assets?.[0];
      if (!file) return null;
      checkBackupSize(file.size ?? 0);
      // The pull lets the summary know what other devices have changed or deleted.
      const [bytes] = await Promise.all([services.files.read(file.uri), sync.refresh()]);
      return planRestore(store, bytes);
    },

    restore: (plan: RestorePlan, choice: {bringBackDeleted: boolean}) =>
      restore(store, plan, choice),
  };
}
