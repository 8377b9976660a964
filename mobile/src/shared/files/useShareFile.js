import { useMutation } from '@tanstack/react-query';
import { shareFile } from './shareFile';

function refuse() {
  throw new Error('The file could not be shared. Check that there is free space, and try again.');
}

/** `onPress` and `busy` for a button that shares or saves the file which `getFile` gives. */
export function useShareFile(getFile) {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => shareFile(await getFile()).catch(refuse),
  });
  return { onPress: () => mutate(), busy: isPending };
}
