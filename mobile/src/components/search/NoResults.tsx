import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchFilters } from '../../hooks/search/useSearchFilters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { EmptyState, type ButtonAction } from '../ui';

export function NoResults({ filters: { criteria, hasFilters, clearFilters } }: { filters: SearchFilters }): ReactNode {
    const { t } = useTranslation('search');
    const navigation = useAppNavigation();
    const requireSignIn = useRequireSignIn();
    const { storeId } = criteria;

    function askDealer(): void {
        if (storeId) requireSignIn(() => navigation.navigate('ChatThread', { storeId }));
        else navigation.navigate('Stores');
    }

    const actions: ButtonAction[] = [
        { label: t('empty.askDealer'), icon: 'chatbubbles-outline', onPress: askDealer },
        { label: t('empty.askConsultant'), icon: 'call-outline', onPress: () => navigation.navigate('Consultants') }
    ];
    if (hasFilters) actions.unshift({ label: t('filters.clear'), onPress: clearFilters });
    return (
        <EmptyState
            icon="search-outline"
            title={t('empty.title')}
            message={t(hasFilters ? 'empty.filteredMessage' : 'empty.message')}
            action={actions[0]}
            secondaryAction={actions[1]}
        />
    );
}
