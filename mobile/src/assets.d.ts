/** Metro turns an imported image into an asset reference. */
declare module '*.webp' {
    const assetId: number;
    export default assetId;
}
