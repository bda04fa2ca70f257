import { on } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { BYTES_PER_MEGABYTE } from '@kho-zin/contract';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { AppError } from '../../errors';

const MAX_ENTRY_COUNT = 5000;
const MAX_UNPACKED_BYTES = 300 * BYTES_PER_MEGABYTE;
const MAX_COMPRESSION_RATIO = 100;

/** Names come without their namespace prefix, which differs between the programs that write XLSX. */
interface XmlVisitor {
    onOpen(name: string, attributes: Record<string, string>): void;
    /** `text` is the content of an element that has no children. */
    onClose?(name: string, text: string): void;
}

export interface XlsxArchive {
    /** Streams the XML part at `path` through `visitor`. */
    visitXml(path: string, visitor: XmlVisitor): Promise<void>;
}

function removePrefix(name: string): string {
    return name.slice(name.indexOf(':') + 1);
}

async function parseXml(chunks: AsyncIterable<string>, visitor: XmlVisitor): Promise<void> {
    const parser = new SaxesParser({ position: false, xmlns: false });
    let text = '';
    parser.on('opentag', (tag) => {
        text = '';
        visitor.onOpen(removePrefix(tag.name), tag.attributes);
    });
    parser.on('text', (content) => (text += content));
    parser.on('cdata', (content) => (text += content));
    parser.on('closetag', (tag) => visitor.onClose?.(removePrefix(tag.name), text));
    for await (const chunk of chunks) parser.write(chunk);
    parser.close();
}

async function* iterateEntries(zipFile: yauzl.ZipFile): AsyncGenerator<yauzl.Entry> {
    const entryEvents = on(zipFile, 'entry', { close: ['end'] });
    zipFile.readEntry();
    for await (const [entry] of entryEvents) {
        yield entry;
        zipFile.readEntry();
    }
}

/** Checks the declared sizes before unpacking anything; yauzl fails an entry that outgrows its declaration. */
export async function openXlsxArchive(bytes: Buffer): Promise<XlsxArchive> {
    const zipFile = await promisify<Buffer, yauzl.Options, yauzl.ZipFile>(yauzl.fromBuffer)(bytes, {
        lazyEntries: true
    });
    const openEntry = promisify<yauzl.Entry, Readable>(zipFile.openReadStream.bind(zipFile));
    const maxUnpackedBytes = Math.min(MAX_UNPACKED_BYTES, bytes.length * MAX_COMPRESSION_RATIO);
    const entriesByPath = new Map<string, yauzl.Entry>();
    let unpackedBytes = 0;
    for await (const entry of iterateEntries(zipFile)) {
        entriesByPath.set(entry.fileName, entry);
        unpackedBytes += entry.uncompressedSize;
        if (unpackedBytes > maxUnpackedBytes || zipFile.entryCount > MAX_ENTRY_COUNT) {
            throw new AppError(
                'spreadsheet_too_complex',
                `The workbook unpacks to more than ${maxUnpackedBytes} bytes or ${MAX_ENTRY_COUNT} entries.`
            );
        }
    }

    return {
        async visitXml(path, visitor) {
            const entry = entriesByPath.get(path);
            if (!entry) throw new AppError('spreadsheet_unreadable', `The archive has no ${path}.`);
            const stream = await openEntry(entry);
            await parseXml(stream.setEncoding('utf8'), visitor);
        }
    };
}
