/*
 * A phone keeps the layout of a covered screen, but React Navigation's web stack sets `display: none`.
 * FlashList then measures every row as 0 pixels tall and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
