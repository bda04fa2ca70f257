import type { LocalizedText } from './localized-text';

/** The HTTP status of an error code and the text that users see. `{{name}}` is filled from the error's `details`. */
interface ErrorDefinition extends LocalizedText {
    status: number;
}

export type ErrorDefinitions = Record<string, ErrorDefinition>;
