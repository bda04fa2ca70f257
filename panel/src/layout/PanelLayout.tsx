import { Suspense, type ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { PageSkeleton } from '../components/page/PageSkeleton';
import { useQueues } from '../navigation/useQueues';
import { NavigationGuard } from './NavigationGuard';
import classes from './PanelLayout.module.css';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

export function PanelLayout(): ReactElement {
    const queues = useQueues();
    return (
        <div className={classes.layout}>
            <Sidebar queues={queues} />
            <div className={classes.column}>
                <TopBar queues={queues} />
                <main className={classes.main}>
                    <Suspense fallback={<PageSkeleton />}>
                        <Outlet />
                    </Suspense>
                </main>
            </div>
            <NavigationGuard />
            <ScrollRestoration />
        </div>
    );
}
