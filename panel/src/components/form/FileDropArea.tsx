import { BYTES_PER_MEGABYTE, formatErrorText } from '@kho-zin/contract';
import { FileButton, Progress, Stack, Text, UnstyledButton } from '@mantine/core';
import { useRef, useState, type DragEvent, type ReactElement } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { IconCircle } from '../page/IconCircle';
import { ErrorAlert } from './ErrorAlert';
import classes from './FileDropArea.module.css';

interface FileLimits {
    /** Lower-case file extensions with the dot, such as `.xlsx`. */
    extensions: string[];
    maxBytes: number;
}

interface FileDropAreaProps extends FileLimits {
    title: string;
    /** Set while an upload runs; shows its progress and disables the area. */
    uploadPercent?: number;
    onFile: (file: File) => void;
}

function formatExtensions(extensions: string[]): string {
    return extensions.map((extension) => extension.slice(1).toUpperCase()).join(', ');
}

function findRejectionText(files: File[], { extensions, maxBytes }: FileLimits): string | null {
    const [file] = files;
    if (!file || files.length > 1) return 'Mỗi lần chỉ chọn một tệp.';
    if (!extensions.some((extension) => file.name.toLowerCase().endsWith(extension))) {
        return `Không dùng được tệp “${file.name}”. Hãy chọn tệp ${formatExtensions(extensions)}.`;
    }
    if (file.size > maxBytes)
        return formatErrorText('file_too_large', { maxMegabytes: maxBytes / BYTES_PER_MEGABYTE }, 'vi');
    return null;
}

function UploadProgress({ percent }: { percent: number }): ReactElement {
    return (
        <>
            <Text c="dimmed">{percent < 100 ? `Đang tải lên ${percent}%` : 'Đang xử lý tệp…'}</Text>
            <Progress value={percent} animated w="60%" my={4} aria-label="Tiến độ tải lên" />
        </>
    );
}

function DropHint({ extensions, maxBytes }: FileLimits): ReactElement {
    return (
        <>
            <Text c="dimmed">
                Kéo thả vào đây hoặc{' '}
                <Text span c="brand" fw={600}>
                    chọn từ máy tính
                </Text>
            </Text>
            <Text size="xs" c="dimmed">
                {formatExtensions(extensions)} · tối đa {maxBytes / BYTES_PER_MEGABYTE} MB
            </Text>
        </>
    );
}

export function FileDropArea({ title, uploadPercent, onFile, ...limits }: FileDropAreaProps): ReactElement {
    const [isDraggedOver, setIsDraggedOver] = useState(false);
    const [rejectionText, setRejectionText] = useState<string | null>(null);
    const resetInputRef = useRef<() => void>(null);
    const isUploading = uploadPercent !== undefined;

    function receiveFiles(files: File[]): void {
        const text = findRejectionText(files, limits);
        setRejectionText(text);
        // Without a reset, choosing the same file again fires no change event.
        resetInputRef.current?.();
        if (!text && files[0]) onFile(files[0]);
    }

    function handleDrag(event: DragEvent): void {
        event.preventDefault();
        setIsDraggedOver(event.type === 'dragover');
        if (event.type === 'drop' && !isUploading) receiveFiles([...event.dataTransfer.files]);
    }

    return (
        <Stack gap="xs" onDragOver={handleDrag} onDragLeave={handleDrag} onDrop={handleDrag}>
            <FileButton
                accept={limits.extensions.join(',')}
                resetRef={resetInputRef}
                disabled={isUploading}
                onChange={(file) => file && receiveFiles([file])}
            >
                {({ onClick }) => (
                    <UnstyledButton
                        className={classes.area}
                        mod={{ active: isDraggedOver }}
                        aria-disabled={isUploading}
                        onClick={onClick}
                    >
                        <IconCircle icon={IoCloudUploadOutline} size={52} />
                        <Text fw={700} mt="xs">
                            {title}
                        </Text>
                        {isUploading ? <UploadProgress percent={uploadPercent} /> : <DropHint {...limits} />}
                    </UnstyledButton>
                )}
            </FileButton>
            <ErrorAlert error={rejectionText} />
        </Stack>
    );
}
