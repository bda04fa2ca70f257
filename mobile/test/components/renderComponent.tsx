import { NavigationContainerRefContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { DialogHost, ToastHost } from '../../src/components/ui';
import { FONT_SOURCES } from '../../src/constants/theme';
import { ThemeProvider } from '../../src/contexts/ThemeContext';
import '../../src/i18n';
import { closeDialog } from '../../src/stores/dialogStore';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { hideToast } from '../../src/stores/toastStore';

// As in the app; otherwise the first icon loads its font and updates after the test has ended.
beforeAll(() => loadAsync(FONT_SOURCES));

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => undefined } as never;

function Providers({ children }: { children: ReactNode }) {
    return (
        <ThemeProvider colorScheme="light">
            <NavigationContainerRefContext value={FOCUSED_NAVIGATION}>{children}</NavigationContainerRefContext>
            <ToastHost />
            <DialogHost />
        </ThemeProvider>
    );
}

/** Renders a presentational component in Vietnamese, with no navigator and no services. */
export function renderComponent(element: ReactElement) {
    usePreferencesStore.setState({ language: 'vi' });
    hideToast();
    closeDialog(false);
    return render(element, { wrapper: Providers });
}
