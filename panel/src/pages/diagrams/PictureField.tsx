import { Button, FileButton, Group, Text } from '@mantine/core';
import { useRef, type ReactElement } from 'react';
import { IoImageOutline } from 'react-icons/io5';
import { Thumbnail } from '../../components';

interface PictureFieldProps {
    imageUrl: string | null;
    isBusy: boolean;
    onUpload: (file: File) => void;
    onRemove: () => void;
}

/** Changes are saved at once, apart from the form around it. */
export function PictureField({ imageUrl, isBusy, onUpload, onRemove }: PictureFieldProps): ReactElement {
    const resetInputRef = useRef<() => void>(null);
    function uploadFile(file: File | null): void {
        if (file) onUpload(file);
        resetInputRef.current?.();
    }
    return (
        <Group gap="xs" wrap="nowrap">
            <Thumbnail imageUrl={imageUrl} size={56} fallbackIcon={IoImageOutline} />
            <Text size="xs" c="dimmed" flex={1}>
                Khi chưa có ảnh, ứng dụng dùng hình vẽ theo kiểu xe.
            </Text>
            {imageUrl && (
                <Button size="xs" variant="light" color="gray" disabled={isBusy} onClick={onRemove}>
                    Bỏ ảnh
                </Button>
            )}
            <FileButton accept="image/png,image/jpeg,image/webp" resetRef={resetInputRef} onChange={uploadFile}>
                {({ onClick }) => (
                    <Button size="xs" variant="light" loading={isBusy} onClick={onClick}>
                        Tải ảnh xe
                    </Button>
                )}
            </FileButton>
        </Group>
    );
}
