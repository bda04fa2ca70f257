import { Skeleton, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoExpandOutline, IoRefreshOutline } from 'react-icons/io5';
import { useProtectedImage } from '../../hooks/useProtectedImage';
import { ImageViewer } from './ImageViewer';
import classes from './media.module.css';

interface ProtectedImageProps {
    /** Server-relative URL, as the API returns it. */
    url: string;
    alt: string;
    width?: number | string;
    height?: number | string;
}

/** An image that requires the access token. A click opens it in a viewer with zoom and rotation. */
export function ProtectedImage({ url, alt, width = '100%', height = 240 }: ProtectedImageProps): ReactElement {
    const { objectUrl, isError, retry } = useProtectedImage(url);
    const [isViewerOpen, viewer] = useDisclosure();

    if (isError) {
        return (
            <UnstyledButton
                className={classes.frame}
                w={width}
                h={height}
                aria-label={`Tải lại ảnh: ${alt}`}
                onClick={retry}
            >
                <IoRefreshOutline size={20} />
                <Text size="xs">Tải lại ảnh</Text>
            </UnstyledButton>
        );
    }
    if (!objectUrl) return <Skeleton width={width} height={height} />;
    return (
        <>
            <UnstyledButton
                className={classes.frame}
                w={width}
                h={height}
                aria-label={`Xem ảnh lớn: ${alt}`}
                onClick={viewer.open}
            >
                <img src={objectUrl} alt={alt} className={classes.preview} />
                <IoExpandOutline className={classes.expandIcon} aria-hidden />
            </UnstyledButton>
            <ImageViewer src={objectUrl} title={alt} isOpen={isViewerOpen} onClose={viewer.close} />
        </>
    );
}
