import { formatModelYears, MAX_PAGE_SIZE, spacing, vehicleRoutes, type Listing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
    BottomSheet,
    Button,
    Checkbox,
    Chip,
    EmptyState,
    FilterChip,
    PagedList,
    Row,
    SearchField,
    Stack,
    Text
} from '../ui';

type Fitment = Pick<Listing, 'modelLines' | 'modelCodes'>;

interface FitmentFieldProps {
    value: Fitment;
    onChange: (fitment: Fitment) => void;
}

function ModelLineChoice({
    modelLine,
    value: { modelLines, modelCodes },
    onChange
}: FitmentFieldProps & { modelLine: string }): ReactNode {
    const isChecked = modelLines.includes(modelLine);
    const request = { query: { modelLine, limit: MAX_PAGE_SIZE } };
    const models = useApiQuery(vehicleRoutes.listModelCodes, request, { enabled: isChecked }).data?.items ?? [];

    function toggleLine(): void {
        onChange({
            modelLines: isChecked ? modelLines.filter((name) => name !== modelLine) : [...modelLines, modelLine],
            modelCodes: modelCodes.filter((code) => !models.some((model) => model.code === code))
        });
    }

    function toggleCode(code: string): void {
        const isSelected = modelCodes.includes(code);
        onChange({
            modelLines,
            modelCodes: isSelected ? modelCodes.filter((other) => other !== code) : [...modelCodes, code]
        });
    }

    return (
        <Stack>
            <Checkbox label={modelLine} isChecked={isChecked} onChange={toggleLine} />
            {isChecked && (
                <Row wrap style={styles.models}>
                    {models.map((model) => (
                        <FilterChip
                            key={model.code}
                            role="checkbox"
                            label={`${formatModelYears(model)} · ${model.code}`}
                            isSelected={modelCodes.includes(model.code)}
                            onPress={() => toggleCode(model.code)}
                        />
                    ))}
                </Row>
            )}
        </Stack>
    );
}

function ModelLineList(props: FitmentFieldProps): ReactNode {
    const { t } = useTranslation(['catalog', 'ui']);
    const [searchText, setSearchText] = useState('');
    const lines = usePagedQuery(vehicleRoutes.listModelLines, { query: { q: useDebouncedValue(searchText) } });
    return (
        <>
            <View style={styles.search}>
                <SearchField
                    value={searchText}
                    onChangeText={setSearchText}
                    placeholder={t('editor.searchModelLines')}
                />
            </View>
            <PagedList
                query={lines}
                gap="none"
                getKey={(line) => line.name}
                renderItem={(line) => <ModelLineChoice modelLine={line.name} {...props} />}
                empty={
                    <EmptyState
                        icon="search-outline"
                        title={t('ui:search.emptyTitle')}
                        message={t('ui:search.emptyMessage')}
                    />
                }
            />
        </>
    );
}

export function FitmentField(props: FitmentFieldProps): ReactNode {
    const { t } = useTranslation('catalog');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { modelLines, modelCodes } = props.value;
    const closeSheet = (): void => setIsSheetOpen(false);
    return (
        <>
            {modelLines.length === 0 ? (
                <Text variant="small" color="muted">
                    {t('editor.noFitment')}
                </Text>
            ) : (
                <Row wrap gap="xs">
                    {modelLines.map((name) => (
                        <Chip key={name} tone="brand" label={name} />
                    ))}
                    {modelCodes.map((code) => (
                        <Chip key={code} label={code} />
                    ))}
                </Row>
            )}
            <Button
                variant="tonal"
                size="medium"
                label={t('editor.chooseFitment')}
                onPress={() => setIsSheetOpen(true)}
            />
            <BottomSheet
                isOpen={isSheetOpen}
                onClose={closeSheet}
                title={t('editor.fitment')}
                subtitle={t('editor.fitmentHint')}
                isScrollable={false}
                footer={<Button label={t('editor.done')} onPress={closeSheet} />}
            >
                <ModelLineList {...props} />
            </BottomSheet>
        </>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    models: { rowGap: 0, paddingLeft: spacing.xxl }
});
