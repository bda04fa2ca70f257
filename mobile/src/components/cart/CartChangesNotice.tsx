import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { acknowledgeCartChanges, type CartLine } from '../../stores/cartStore';
import { Notice } from '../ui';
import { describeLineChanges } from './describeLineChanges';

const MAX_SENTENCE_COUNT = 3;

export function CartChangesNotice({ lines }: { lines: CartLine[] }): ReactNode {
    const { t } = useTranslation('orders');
    const sentences = lines.flatMap((line) => describeLineChanges(line, t));
    if (sentences.length === 0) return null;

    const shownSentences = sentences.slice(0, MAX_SENTENCE_COUNT);
    const hiddenCount = sentences.length - shownSentences.length;
    if (hiddenCount > 0) shownSentences.push(t('changes.more', { count: hiddenCount }));
    return (
        <Notice
            tone="amber"
            title={t('changes.title')}
            message={shownSentences.join('\n')}
            action={{ label: t('changes.dismiss'), onPress: acknowledgeCartChanges }}
        />
    );
}
