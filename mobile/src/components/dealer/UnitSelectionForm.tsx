import {
    calculateSelectionValue,
    formatMoney,
    getSelectedQty,
    listSelectedUnits,
    searchOrderLines,
    selectAllUnits,
    type SelectableLine,
    type UnitSelection
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { Form } from '../../hooks/useForm';
import { Button, EmptyState, ItemList, Screen, ScreenHeader, SearchField, SectionHeader, ValueRow } from '../ui';
import { SelectableLineRow } from './SelectableLineRow';

const MIN_SEARCHABLE_LINE_COUNT = 6;

interface UnitSelectionFormProps<Values> {
    form: Form<Values>;
    /** Empty once the order no longer allows the action. */
    lines: SelectableLine[];
    title: string;
    subtitle: string;
    listTitle: string;
    submitLabel: string;
    /** The form's other fields, above the lines. */
    children: ReactNode;
}

function OrderChangedState(): ReactNode {
    const { t } = useTranslation('dealer');
    const navigation = useAppNavigation();
    return (
        <EmptyState
            icon="sync-outline"
            title={t('selection.changedTitle')}
            message={t('selection.changedMessage')}
            action={{ label: t('selection.leave'), onPress: () => navigation.goBack() }}
        />
    );
}

/** A screen on which staff choose quantities from the remaining units of an order. */
export function UnitSelectionForm<Values extends { selection: UnitSelection }>({
    form,
    lines,
    title,
    subtitle,
    listTitle,
    submitLabel,
    children
}: UnitSelectionFormProps<Values>): ReactNode {
    const { t } = useTranslation('dealer');
    const [searchText, setSearchText] = useState('');
    useDiscardGuard(form.hasUnsavedChanges && lines.length > 0);
    const { selection } = form.values;
    const setSelection = (nextSelection: UnitSelection): void => void form.setFieldValue('selection', nextSelection);
    const selectedCount = listSelectedUnits(lines, selection).length;
    const isAllSelected = selectedCount === lines.length;

    const header = <ScreenHeader title={title} subtitle={subtitle} />;
    if (lines.length === 0) return <Screen header={header}>{!form.isSubmitting && <OrderChangedState />}</Screen>;

    const listHeader = (
        <>
            {children}
            <SectionHeader
                title={listTitle}
                actionLabel={t(isAllSelected ? 'selection.clear' : 'selection.selectAll')}
                onAction={() => setSelection(isAllSelected ? {} : selectAllUnits(lines))}
            />
            {(lines.length >= MIN_SEARCHABLE_LINE_COUNT || searchText !== '') && (
                <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('selection.search')} />
            )}
        </>
    );
    const footer = (
        <>
            <ValueRow
                label={t('selection.summary', { selectedCount, lineCount: lines.length })}
                value={formatMoney(calculateSelectionValue(lines, selection))}
            />
            <Button
                label={submitLabel}
                isDisabled={selectedCount === 0}
                isBusy={form.isSubmitting}
                onPress={form.submitForm}
            />
        </>
    );
    return (
        <Screen header={header} footer={footer} isScrollable={false}>
            <ItemList
                items={searchOrderLines(lines, searchText)}
                getKey={(line) => line.sku}
                header={listHeader}
                placeholder={<EmptyState icon="search-outline" title={t('selection.noMatch')} />}
                renderItem={(line) => (
                    <SelectableLineRow
                        key={line.sku}
                        line={line}
                        qty={getSelectedQty(line, selection)}
                        onChange={(qty) => setSelection({ ...selection, [line.sku]: qty })}
                    />
                )}
            />
        </Screen>
    );
}
