import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration, useNavigation } from 'react-router';
import { useQueues } from '../navigation/useQueues';
import { NavigationGuard } from './NavigationGuard';
import classes from './PanelLayout.module.css';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

export function PanelLayout(): ReactElement {
    const queues = useQueues();
    const isLoadingPage = useNavigation().state === 'loading';
    return (
        <div className={classes.layout}>
            <Sidebar queues={queues} />
            <div className={classes.column}>
                <TopBar queues={queues} />
                <main className={classes.main} aria-busy={isLoadingPage}>
                    <Outlet />
                </main>
            </div>
            <NavigationGuard />
            <ScrollRestoration />
        </div>
    );
}
