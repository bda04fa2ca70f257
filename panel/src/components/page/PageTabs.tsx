import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import { CountBadge } from './CountBadge';
import classes from './PageTabs.module.css';

interface PageTab {
    label: string;
    to: string;
    /** The number of items in the tab that need action. */
    count?: number;
}

export function PageTabs({ tabs }: { tabs: PageTab[] }): ReactElement {
    return (
        <nav className={classes.tabs} aria-label="Các mục của trang">
            {tabs.map(({ label, to, count }) => (
                <NavLink key={to} to={to} end className={classes.tab}>
                    {label}
                    <CountBadge count={count} />
                </NavLink>
            ))}
        </nav>
    );
}
