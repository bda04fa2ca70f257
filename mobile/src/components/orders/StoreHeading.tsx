import type { StoreSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, VerifiedName } from '../ui';

interface StoreHeadingProps {
    store: Pick<StoreSummary, 'name' | 'verified'>;
    /** On the right, or under a name that leaves it no room. */
    children: ReactNode;
}

export function StoreHeading({ store, children }: StoreHeadingProps): ReactNode {
    return (
        <Row wrap justify="space-between" style={styles.heading}>
            <Row gap="xs" style={styles.name}>
                <Icon name="storefront-outline" size={17} color="brand" />
                <VerifiedName name={store.name} isVerified={store.verified} />
            </Row>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({ heading: { rowGap: 2 }, name: { flexShrink: 1 } });
