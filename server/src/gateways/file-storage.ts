import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface FileStorage {
    write(key: string, bytes: Buffer): Promise<void>;
    read(key: string): Promise<Buffer>;
    /** Succeeds when `key` does not exist. */
    remove(key: string): Promise<void>;
}

export function createDiskFileStorage(rootDirectory: string): FileStorage {
    // Keys end in random hex digits, which spread the files over 256 subdirectories.
    const getFilePath = (key: string) => path.join(rootDirectory, key.slice(-2), key);
    return {
        async write(key, bytes) {
            await mkdir(path.dirname(getFilePath(key)), { recursive: true });
            await writeFile(getFilePath(key), bytes, { flush: true });
        },
        read: (key) => readFile(getFilePath(key)),
        remove: (key) => rm(getFilePath(key), { force: true })
    };
}
