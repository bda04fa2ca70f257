import type { ErrorDefinitions } from '../core';
import { MAX_SEARCH_TERM_WORDS } from './lexicon.schemas';

export const searchErrors = {
    search_term_exists: {
        status: 409,
        vi: 'Cụm từ này đã có trong từ điển.',
        en: 'The lexicon already has this phrase.'
    },
    search_term_invalid: {
        status: 400,
        vi: `Cụm từ cần có từ 1 đến ${MAX_SEARCH_TERM_WORDS} chữ.`,
        en: `A phrase has 1 to ${MAX_SEARCH_TERM_WORDS} words.`
    },
    search_term_limit_reached: {
        status: 409,
        vi: 'Từ điển đã đầy. Hãy xóa bớt những từ không còn dùng.',
        en: 'The lexicon is full. Remove terms that are no longer used.'
    }
} satisfies ErrorDefinitions;
