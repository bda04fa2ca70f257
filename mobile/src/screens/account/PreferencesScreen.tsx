import { LANGUAGES, type LocalizedText } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard, Screen, ScreenHeader, SectionHeader, Stack, Text } from '../../components/ui';
import { usePreferencesStore } from '../../stores/preferencesStore';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES: LocalizedText = { vi: 'Tiếng Việt', en: 'English' };

const THEME_OPTIONS = [
    { value: 'system', icon: 'phone-portrait-outline' },
    { value: 'light', icon: 'sunny-outline' },
    { value: 'dark', icon: 'moon-outline' }
] as const;

export function PreferencesScreen(): ReactNode {
    const { t } = useTranslation('account');
    const { language, theme, setLanguage, setTheme } = usePreferencesStore();
    return (
        <Screen header={<ScreenHeader title={t('preferences.title')} />} gap="xl">
            <Stack gap="sm" role="radiogroup" aria-label={t('preferences.language')}>
                <SectionHeader title={t('preferences.language')} />
                {LANGUAGES.map((value) => (
                    <ChoiceCard
                        key={value}
                        title={LANGUAGE_NAMES[value]}
                        isSelected={value === language}
                        onPress={() => setLanguage(value)}
                    />
                ))}
                <Text variant="small" color="muted">
                    {t('preferences.languageHint')}
                </Text>
            </Stack>
            <Stack gap="sm" role="radiogroup" aria-label={t('preferences.theme')}>
                <SectionHeader title={t('preferences.theme')} />
                {THEME_OPTIONS.map(({ value, icon }) => (
                    <ChoiceCard
                        key={value}
                        icon={icon}
                        title={t(`preferences.themes.${value}`)}
                        isSelected={value === theme}
                        onPress={() => setTheme(value)}
                    />
                ))}
            </Stack>
        </Screen>
    );
}
