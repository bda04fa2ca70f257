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

function getShareDirectory(): Directory {
    return new Directory(Paths.cache, 'shared');
}

export const deviceSharing: SharingGateway = {
    async shareFile(fileName, { bytes, mimeType }) {
        const file = new File(getShareDirectory(), fileName.replace(/[/\\]/g, '-'));
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
        await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },

    async deleteSharedFiles() {
        const directory = getShareDirectory();
        if (directory.exists) directory.delete();
    }
};
