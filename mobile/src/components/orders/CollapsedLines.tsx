import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ItemList, Stack } from '../ui';

interface CollapsedLinesProps<Line> {
    /** The title of the sheet that lists every line. */
    title: string;
    lines: Line[];
    previewCount?: number;
    /** A row that navigates must call `closeSheet` first. */
    renderLine: (line: Line, closeSheet: () => void) => ReactNode;
}

/** Renders the first lines in place and the rest in a virtualized sheet, so that 500 lines cost no more than five. */
export function CollapsedLines<Line extends { sku: string }>({
    title,
    lines,
    previewCount = 5,
    renderLine
}: CollapsedLinesProps<Line>): ReactNode {
    const { t } = useTranslation('orders');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const closeSheet = (): void => setIsSheetOpen(false);
    return (
        <Stack gap="sm">
            {lines.slice(0, previewCount).map((line) => (
                <Fragment key={line.sku}>{renderLine(line, closeSheet)}</Fragment>
            ))}
            {lines.length > previewCount && (
                <Button
                    label={t('showAllLines', { count: lines.length })}
                    variant="text"
                    size="small"
                    trailingIcon="chevron-down"
                    onPress={() => setIsSheetOpen(true)}
                />
            )}
            <BottomSheet
                isOpen={isSheetOpen}
                onClose={closeSheet}
                title={title}
                subtitle={t('lineCount', { count: lines.length })}
                isScrollable={false}
            >
                <ItemList
                    items={lines}
                    getKey={(line) => line.sku}
                    renderItem={(line) => renderLine(line, closeSheet)}
                />
            </BottomSheet>
        </Stack>
    );
}
