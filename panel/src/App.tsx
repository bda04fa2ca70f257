import 'dayjs/locale/vi';
import { MantineProvider } from '@mantine/core';
import { DatesProvider } from '@mantine/dates';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RouterProvider } from 'react-router/dom';
import { router } from './navigation/router';
import { queryClient } from './services/query-client';
import { resolveCssVariables } from './theme/css-variables';
import { theme } from './theme/theme';

export function App(): ReactElement {
    return (
        <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} forceColorScheme="light">
            <DatesProvider settings={{ locale: 'vi', weekendDays: [0] }}>
                <QueryClientProvider client={queryClient}>
                    <Notifications position="top-center" />
                    <RouterProvider router={router} />
                </QueryClientProvider>
            </DatesProvider>
        </MantineProvider>
    );
}
