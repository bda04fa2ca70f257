import type { ReactElement, ReactNode } from 'react';
import classes from './DetailList.module.css';

interface DetailListProps {
    /** `false` entries are skipped, and a missing value shows a dash. */
    items: ({ label: string; value: ReactNode } | false)[];
}

export function DetailList({ items }: DetailListProps): ReactElement {
    return (
        <dl className={classes.list}>
            {items
                .filter((item) => item !== false)
                .map(({ label, value }) => (
                    <div key={label} className={classes.row}>
                        <dt>{label}</dt>
                        <dd>{value === 0 ? value : value || '—'}</dd>
                    </div>
                ))}
        </dl>
    );
}
