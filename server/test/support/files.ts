export async function createPhotoFile({ width = 64, height = 48 } = {}) {
    const { default: sharp } = await import('sharp');
    const bytes = await sharp({ create: { width, height, channels: 3, background: 'gray' } })
        .jpeg()
        .toBuffer();
    return { bytes, name: 'ảnh.jpg' };
}
