import { useEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext.js';

/** Deletes the file at `uri` when the URI changes or the component unmounts. `uri` may be null. */
export function useTemporaryFileCleanup(uri) {
  const { files } = useAdapters();
  useEffect(
    () => () => {
      if (uri) files.deleteTemporaryFile(uri);
    },
    [files, uri],
  );
}
