import { UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoLogOutOutline } from 'react-icons/io5';
import { NavLink } from 'react-router';
import { confirmAction } from '../components/dialogs/confirmAction';
import { CountBadge } from '../components/page/CountBadge';
import { hasUnsavedChanges } from '../hooks/useUnsavedChangesGuard';
import type { SidebarSection } from '../navigation/panel-area';
import { SIDEBAR_ENTRIES } from '../navigation/registry';
import type { Queue } from '../navigation/useQueues';
import { signOut } from '../services/session';
import { showErrorToast } from '../services/toasts';
import { Brand } from './Brand';
import classes from './Sidebar.module.css';

const SECTION_TITLES: Record<SidebarSection, string | undefined> = {
    overview: undefined,
    queues: 'Cần xử lý',
    catalog: 'Danh mục',
    system: 'Hệ thống'
};

const SECTIONS = Object.entries(SECTION_TITLES)
    .map(([name, title]) => ({ name, title, entries: SIDEBAR_ENTRIES.filter((entry) => entry.section === name) }))
    .filter((section) => section.entries.length > 0);

function requestSignOut(): void {
    if (!hasUnsavedChanges()) {
        signOut().catch(showErrorToast);
        return;
    }
    confirmAction({
        title: 'Đăng xuất?',
        message: 'Những thay đổi chưa lưu trên trang này sẽ mất.',
        confirmLabel: 'Đăng xuất',
        isDestructive: true,
        onConfirm: signOut
    });
}

export function Sidebar({ queues }: { queues: Queue[] }): ReactElement {
    return (
        <aside className={classes.sidebar}>
            <div className={classes.brand}>
                <Brand />
            </div>
            <nav className={classes.menu} aria-label="Điều hướng chính">
                {SECTIONS.map(({ name, title, entries }) => (
                    <div key={name} role="group" aria-label={title}>
                        {title && <div className={classes.sectionTitle}>{title}</div>}
                        {entries.map(({ path, label, icon: Icon }) => (
                            <NavLink key={path} to={path} end={path === '/'} className={classes.entry}>
                                <Icon size={20} aria-hidden />
                                <span className={classes.label}>{label}</span>
                                <CountBadge count={queues.find((queue) => queue.path === path)?.count} />
                            </NavLink>
                        ))}
                    </div>
                ))}
            </nav>
            <div className={classes.footer}>
                <UnstyledButton className={classes.entry} onClick={requestSignOut}>
                    <IoLogOutOutline size={20} aria-hidden />
                    Đăng xuất
                </UnstyledButton>
            </div>
        </aside>
    );
}
