import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const FRAME = { width: 720, height: 1280 };
const SUBJECT_SIZE = 480;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame greyscale Y4M video of `image` on white, which Chromium's fake camera plays in a loop. */
export async function writeCameraVideo(image: Buffer, videoPath: string) {
    const subject = await sharp(image).resize(SUBJECT_SIZE, SUBJECT_SIZE, { fit: 'inside' }).png().toBuffer();
    const frame = await sharp({ create: { ...FRAME, channels: 3, background: 'white' } })
        .composite([{ input: subject }])
        .png()
        .toBuffer();
    const lumaPlane = await sharp(frame).removeAlpha().greyscale().raw().toBuffer();
    const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
    const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
    await writeFile(videoPath, [header, lumaPlane, chromaPlanes]);
}
