import type { Translation } from '../translation';
import type { business as vietnamese } from '../vi/business';

export const business: Translation<typeof vietnamese> = {
    tierProgress: {
        label: 'Progress to the next tier',
        remaining: 'Spend {{amount}} more to reach tier {{tier}}',
        reached: 'You have spent enough for tier {{tier}}. Tiers are reviewed every night.',
        topTier: 'You are in the top tier, with the best prices.'
    }
};
