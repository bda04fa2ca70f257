import { buildMediaUrl, catalogRoutes, MAX_LISTING_IMAGES } from '@kho-zin/contract';
import { Button, FileButton, Group, Stack, Text } from '@mantine/core';
import { useRef, type ReactElement } from 'react';
import { IoImageOutline, IoStar, IoStarOutline, IoTrashOutline } from 'react-icons/io5';
import { IconButton, SectionCard, Thumbnail } from '../../components';
import { showErrorToast, useApiMutation } from '../../hooks';

interface ListingImagesInputProps {
    imageIds: string[];
    onChange: (imageIds: string[]) => void;
}

export function ListingImagesInput({ imageIds, onChange }: ListingImagesInputProps): ReactElement {
    const upload = useApiMutation(catalogRoutes.uploadListingImage);
    const resetInputRef = useRef<() => void>(null);
    const listOtherIds = (imageId: string) => imageIds.filter((id) => id !== imageId);

    async function uploadFiles(files: File[]): Promise<void> {
        resetInputRef.current?.();
        const uploadedIds: string[] = [];
        for (const file of files.slice(0, MAX_LISTING_IMAGES - imageIds.length)) {
            uploadedIds.push((await upload.mutateAsync({ file })).id);
            onChange([...imageIds, ...uploadedIds]);
        }
    }

    const addButton = (
        <FileButton
            multiple
            accept="image/jpeg,image/png,image/webp"
            resetRef={resetInputRef}
            onChange={(files) => uploadFiles(files).catch(showErrorToast)}
        >
            {(buttonProps) => (
                <Button
                    size="xs"
                    variant="light"
                    leftSection={<IoImageOutline />}
                    loading={upload.isPending}
                    disabled={imageIds.length >= MAX_LISTING_IMAGES}
                    {...buttonProps}
                >
                    Thêm ảnh
                </Button>
            )}
        </FileButton>
    );
    return (
        <SectionCard title="Ảnh" actions={addButton}>
            <Group gap="xs">
                {imageIds.map((id, index) => (
                    <Stack key={id} gap={4} align="center">
                        <Thumbnail imageUrl={buildMediaUrl(id)} size={88} />
                        <Group gap={4}>
                            <IconButton
                                icon={index === 0 ? IoStar : IoStarOutline}
                                label={index === 0 ? 'Ảnh bìa' : `Đặt ảnh ${index + 1} làm ảnh bìa`}
                                disabled={upload.isPending}
                                onClick={() => onChange([id, ...listOtherIds(id)])}
                            />
                            <IconButton
                                icon={IoTrashOutline}
                                label={`Xóa ảnh ${index + 1}`}
                                disabled={upload.isPending}
                                onClick={() => onChange(listOtherIds(id))}
                            />
                        </Group>
                    </Stack>
                ))}
                {imageIds.length === 0 && (
                    <Text c="dimmed">Thêm tối đa {MAX_LISTING_IMAGES} ảnh JPEG, PNG hoặc WebP.</Text>
                )}
            </Group>
        </SectionCard>
    );
}
