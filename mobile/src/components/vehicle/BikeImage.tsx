import type { BodyStyle } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import scooterBlue from '../../../assets/bikes/scooter-blue.webp';
import scooterGold from '../../../assets/bikes/scooter-gold.webp';
import scooterGreen from '../../../assets/bikes/scooter-green.webp';
import scooterRed from '../../../assets/bikes/scooter-red.webp';
import sportScooterBlue from '../../../assets/bikes/sport-scooter-blue.webp';
import sportScooterGold from '../../../assets/bikes/sport-scooter-gold.webp';
import sportScooterGrey from '../../../assets/bikes/sport-scooter-grey.webp';
import sportScooterRed from '../../../assets/bikes/sport-scooter-red.webp';
import sportUnderboneBlue from '../../../assets/bikes/sport-underbone-blue.webp';
import sportUnderboneGold from '../../../assets/bikes/sport-underbone-gold.webp';
import sportUnderboneGrey from '../../../assets/bikes/sport-underbone-grey.webp';
import sportUnderboneRed from '../../../assets/bikes/sport-underbone-red.webp';
import underboneBlue from '../../../assets/bikes/underbone-blue.webp';
import underboneGold from '../../../assets/bikes/underbone-gold.webp';
import underboneGreen from '../../../assets/bikes/underbone-green.webp';
import underboneRed from '../../../assets/bikes/underbone-red.webp';
import { useServerImage } from '../../hooks/useServerImage';
import { pickByName } from '../../utils/names';

const ASPECT_RATIO = 1.6;

const BUNDLED_IMAGES = {
    scooter: [scooterBlue, scooterGreen, scooterGold, scooterRed],
    sport_scooter: [sportScooterRed, sportScooterBlue, sportScooterGold, sportScooterGrey],
    underbone: [underboneBlue, underboneRed, underboneGold, underboneGreen],
    sport_underbone: [sportUnderboneBlue, sportUnderboneGold, sportUnderboneGrey, sportUnderboneRed]
} as const;

interface BikeImageProps {
    /** Selects the color of the bundled picture, so that a line and its model codes match. */
    modelLine: string;
    bodyStyle: BodyStyle;
    /** Server-relative URL of an uploaded picture. */
    imageUrl: string | null;
    width?: DimensionValue;
}

export function BikeImage({ modelLine, bodyStyle, imageUrl, width = '100%' }: BikeImageProps): ReactNode {
    const imageProps = useServerImage(imageUrl, 'original') ?? {
        source: pickByName(BUNDLED_IMAGES[bodyStyle], modelLine),
        accessibilityLabel: ''
    };
    return <Image {...imageProps} contentFit="contain" style={{ width, aspectRatio: ASPECT_RATIO }} />;
}
