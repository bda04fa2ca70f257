import { DIAGRAM_SECTION_LABELS, DIAGRAM_SECTIONS, type DiagramGroup, type DiagramSection } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { ItemList, Row, SectionHeader, Stack } from '../ui';
import { GroupTile } from './GroupTile';

interface GridRow {
    /** Set on the first row of a section. */
    section?: DiagramSection;
    left: DiagramGroup;
    right?: DiagramGroup;
}

function buildGridRows(groups: DiagramGroup[]): GridRow[] {
    return DIAGRAM_SECTIONS.flatMap((section) =>
        groups
            .filter((group) => group.section === section)
            .flatMap((left, index, sectionGroups) =>
                index % 2 === 0
                    ? [{ section: index === 0 ? section : undefined, left, right: sectionGroups[index + 1] }]
                    : []
            )
    );
}

interface GroupGridProps {
    groups: DiagramGroup[];
    header: ReactNode;
    placeholder: ReactNode;
    onRefresh: () => Promise<unknown>;
}

export function GroupGrid({ groups, ...listProps }: GroupGridProps): ReactNode {
    const language = useLanguage();
    return (
        <ItemList
            {...listProps}
            items={buildGridRows(groups)}
            getKey={({ left }) => left.id}
            renderItem={({ section, left, right }) => (
                <Stack gap="sm">
                    {section && <SectionHeader title={DIAGRAM_SECTION_LABELS[section][language]} />}
                    <Row gap="md" align="stretch">
                        <GroupTile group={left} />
                        {right ? <GroupTile group={right} /> : <Stack flex />}
                    </Row>
                </Stack>
            )}
        />
    );
}
