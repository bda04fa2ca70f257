import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileContent {
    bytes: Uint8Array<ArrayBuffer>;
    mimeType: string;
}

export interface SharingGateway {
    /** Saves `content` in the cache as `fileName` and opens the share sheet. */
    shareFile: (fileName: string, content: FileContent) => Promise<void>;
    deleteSharedFiles: () => Promise<void>;
}

// Android parses the file's URI strictly, and expo-file-system leaves characters such as "[" and "|" unescaped.
const UNSAFE_FILE_NAME_CHARACTER = /[^\p{L}\p{N} ._()-]/gu;

function getShareDirectory(): Directory {
    return new Directory(Paths.cache, 'shared');
}

export const deviceSharing: SharingGateway = {
    async shareFile(fileName, { bytes, mimeType }) {
        const file = new File(getShareDirectory(), fileName.replace(UNSAFE_FILE_NAME_CHARACTER, '-'));
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
        await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },

    async deleteSharedFiles() {
        const directory = getShareDirectory();
        if (directory.exists) directory.delete();
    }
};
