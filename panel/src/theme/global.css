/* Library styles are in cascade layers, so the panel's own rules win regardless of load order. */
@import '@mantine/core/styles.layer.css';
@import '@mantine/dates/styles.layer.css';
@import '@mantine/charts/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';
@import 'mantine-datatable/styles.layer.css';
@import '@fontsource-variable/inter/index.css';

body {
    background: var(--kz-page);
    text-wrap-style: pretty;
}
