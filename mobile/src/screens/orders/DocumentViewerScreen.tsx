import { palette, spacing, type PagedDocument } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, IconButton, QueryView, Screen, ScreenHeader, Skeleton, SkeletonGroup } from '../../components/ui';
import { shadows } from '../../constants/theme';
import { usePagedDocument } from '../../hooks/orders/usePagedDocument';
import { useHtmlView } from '../../hooks/useHtmlView';
import { useProtectedImages } from '../../hooks/useProtectedImage';
import { useShareFile } from '../../hooks/useShareFile';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/types';

const PAGE_SKELETON = (
    <SkeletonGroup padding="md">
        <Skeleton height={480} />
    </SkeletonGroup>
);

function buildDocumentHtml(images: { uri: string; label: string }[], backgroundColor: string): string {
    return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<style>
body { margin: ${spacing.md}px; background: ${backgroundColor} }
img { display: block; width: 100%; margin-bottom: ${spacing.md}px; background: ${palette.white}; box-shadow: ${shadows.card} }
</style>
${images.map(({ uri, label }) => `<img src="${uri}" alt="${label}">`).join('')}`;
}

function DocumentPages({ pages, title }: { pages: PagedDocument['pages']; title: string }): ReactNode {
    const { t } = useTranslation('orders');
    const { colors } = useTheme();
    const HtmlView = useHtmlView();
    const downloads = useProtectedImages(pages.map((page) => page.url));
    const failedDownloads = downloads.filter((download) => download.isError);
    const images = downloads.flatMap(({ data: uri }, index) =>
        uri ? { uri, label: t('document.page', { number: index + 1 }) } : []
    );

    function retryDownloads(): void {
        for (const download of failedDownloads) void download.refetch();
    }

    if (failedDownloads[0]) return <ErrorState error={failedDownloads[0].error} onRetry={retryDownloads} />;
    if (images.length < pages.length) return PAGE_SKELETON;
    return <HtmlView html={buildDocumentHtml(images, colors.skeleton)} accessibilityLabel={title} />;
}

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactNode {
    const { t } = useTranslation('orders');
    const { title, documentUrl } = route.params;
    const query = usePagedDocument(documentUrl);
    const { isSharing, shareUrl } = useShareFile();
    const file = query.data;
    const shareButton = file && (
        <IconButton
            icon="share-outline"
            label={t('document.share')}
            color="brand"
            isBusy={isSharing}
            onPress={() => shareUrl(file.name, file.fileUrl)}
        />
    );
    const subtitle = file && t('document.pageCount', { count: file.pages.length });
    return (
        <Screen header={<ScreenHeader title={title} subtitle={subtitle} right={shareButton} />} isScrollable={false}>
            <QueryView query={query} skeleton={PAGE_SKELETON}>
                {({ pages }) => <DocumentPages pages={pages} title={title} />}
            </QueryView>
        </Screen>
    );
}
