import { formatErrorText } from '@kho-zin/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../utils/ApiError';
import { useLanguage } from './useLanguage';

/** Returns a function that turns any thrown value into text for the user. */
export function useErrorText(): (error: unknown) => string {
    const { t } = useTranslation();
    const language = useLanguage();

    return useCallback(
        (error) => {
            if (!(error instanceof ApiError)) return t('errors.unexpected');
            switch (error.code) {
                case 'offline':
                case 'timeout':
                case 'invalid_response':
                    return t(`errors.${error.code}`);
                default:
                    return formatErrorText(error.code, error.details, language);
            }
        },
        [language, t]
    );
}
