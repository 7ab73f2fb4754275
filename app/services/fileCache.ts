import { Paths } from 'expo-file-system';

/** The files that sharing and printing write, and the directory of expo-document-picker's copies. */
const DOCUMENT_NAME_PATTERN = /\.(csv|json|pdf)$|^DocumentPicker$/;

export interface FileCache {
  /** Deletes the cached copies of exports, reports, certificates and imported files. */
  deleteDocuments(): Promise<void>;
}

export const nativeFileCache: FileCache = {
  async deleteDocuments() {
    for (const entry of Paths.cache.list()) {
      if (DOCUMENT_NAME_PATTERN.test(entry.name)) entry.delete();
    }
  },
};
