import { settingsRoutes } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { QueryView } from '../../components';
import { useApiQuery } from '../../hooks';
import { SettingsForm } from './SettingsForm';
import { TestMailGroup } from './TestMailGroup';

export default function SettingsPage(): ReactElement {
    const settingsQuery = useApiQuery(settingsRoutes.getSettings, {});
    return (
        <QueryView query={settingsQuery}>
            {(settings) => (
                <>
                    <SettingsForm settings={settings} />
                    <TestMailGroup />
                </>
            )}
        </QueryView>
    );
}
