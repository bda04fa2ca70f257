import { buildThumbnailUrl } from '@kho-zin/contract';
import { Avatar } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { IoCubeOutline } from 'react-icons/io5';
import classes from './media.module.css';

interface ThumbnailProps {
    imageUrl: string | null | undefined;
    size?: number;
    /** Shown when there is no image or it fails to load. */
    fallbackIcon?: IconType;
}

/** The small variant of a public image. It is decorative: a name always stands beside it. */
export function Thumbnail({ imageUrl, size = 44, fallbackIcon: Icon = IoCubeOutline }: ThumbnailProps): ReactElement {
    return (
        <Avatar
            src={imageUrl && buildThumbnailUrl(imageUrl)}
            alt=""
            size={size}
            radius="sm"
            imageProps={{ loading: 'lazy' }}
            classNames={{ root: classes.thumbnail, image: classes.thumbnailImage, placeholder: classes.thumbnail }}
        >
            <Icon size={size / 2} aria-hidden />
        </Avatar>
    );
}
