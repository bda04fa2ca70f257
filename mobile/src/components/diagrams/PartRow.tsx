import { radii, spacing, type DiagramRow, type ProductSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PartChecklist } from '../../hooks/useDiagramSelection';
import { createStyles } from '../../hooks/useTheme';
import { Button, IconButton, Stack } from '../ui';
import { PartAction } from './PartAction';
import { PartLine } from './PartLine';

export interface PartRowHandlers {
    onSelect: (no: number) => void;
    onOpenProduct: (product: ProductSummary) => void;
    onAskDealer: (row: DiagramRow) => void;
}

interface PartRowProps extends PartRowHandlers {
    row: DiagramRow;
    checklist: PartChecklist | null;
}

/** A part that is not in stock offers "ask a dealer" and, on a line of its own, its substitute. */
export function PartRow({ row, checklist, onSelect, onOpenProduct, onAskDealer }: PartRowProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const styles = useStyles();
    const { offer, substitute } = row;
    const fullName = `${row.name} ${row.note}`.trim();
    const status = offer ? '' : t(substitute ? 'rows.superseded' : 'rows.unsold');

    function openProduct(product: ProductSummary | null): void {
        onSelect(row.no);
        if (product) onOpenProduct(product);
    }

    return (
        <Stack gap="sm">
            <PartLine
                title={row.name}
                partNo={row.partNo}
                picture={{ imageUrl: offer?.imageUrl ?? substitute?.imageUrl ?? null, fittedQuantity: row.quantity }}
                note={[row.note, status].filter(Boolean).join(' · ')}
                offer={offer}
                onPress={() => openProduct(offer)}
                action={
                    offer?.stock ? (
                        <PartAction row={row} product={offer} name={fullName} checklist={checklist} />
                    ) : (
                        <AskButton
                            name={fullName}
                            isCompact={offer !== null || substitute !== null}
                            onPress={() => onAskDealer(row)}
                        />
                    )
                }
            />
            {substitute && !offer?.stock && (
                <View style={styles.substitute}>
                    <PartLine
                        title={t('rows.substitute')}
                        partNo={[substitute.partNo, substitute.brand].filter(Boolean).join(' · ')}
                        offer={substitute}
                        onPress={() => openProduct(substitute)}
                        action={
                            <PartAction
                                row={row}
                                product={substitute}
                                name={t('rows.substituteName', { partNo: substitute.partNo })}
                                checklist={checklist}
                            />
                        }
                    />
                </View>
            )}
        </Stack>
    );
}

function AskButton({ name, isCompact, onPress }: { name: string; isCompact: boolean; onPress: () => void }): ReactNode {
    const { t } = useTranslation('diagrams');
    const label = t('rows.askAbout', { name });
    return isCompact ? (
        <IconButton
            icon="chatbubble-ellipses-outline"
            label={label}
            variant="tonal"
            tone="gold"
            shape="square"
            size={36}
            onPress={onPress}
        />
    ) : (
        <Button label={t('rows.ask')} aria-label={label} variant="tonal" tone="gold" size="small" onPress={onPress} />
    );
}

const useStyles = createStyles(({ colors }) => ({
    substitute: {
        marginRight: -spacing.xs,
        padding: spacing.xs,
        paddingLeft: 10,
        borderRadius: radii.field,
        backgroundColor: colors.goldWash
    }
}));
