import { usePlatform, type PickedFile } from '@liasse/core';
import { useEffect, useRef, useState } from 'react';
import { checkPickedFile, type CheckedFile } from './pickedFiles';

interface PickedFiles {
  files: CheckedFile[];
  /** Opens the system picker, and appends its files. */
  addFiles: () => Promise<PickedFile[]>;
  removeFile: (file: CheckedFile) => void;
}

/** The files of an upload form. The copies that were not queued are deleted on unmount. */
export function usePickedFiles(): PickedFiles {
  const { filePicker, fileStore } = usePlatform();
  const [files, setFiles] = useState<CheckedFile[]>([]);
  const allPickedFiles = useRef<PickedFile[]>([]);

  useEffect(() => {
    const pickedFiles = allPickedFiles.current;
    return () => {
      for (const picked of pickedFiles) {
        if (picked.status === 'copied') void fileStore.deleteTemporaryFile(picked.file);
      }
    };
  }, [fileStore]);

  async function addFiles(): Promise<PickedFile[]> {
    const pickedFiles = await filePicker.pickFiles({ allowsMultiple: true });
    allPickedFiles.current.push(...pickedFiles);
    setFiles((previousFiles) => [...previousFiles, ...pickedFiles.map(checkPickedFile)]);
    return pickedFiles;
  }

  function removeFile(file: CheckedFile): void {
    setFiles((previousFiles) => previousFiles.filter((otherFile) => otherFile !== file));
  }

  return { files, addFiles, removeFile };
}
