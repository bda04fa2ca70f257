import type { Gateways } from '@kho-zin/mobile/src/gateways';
import { deviceFiles } from '@kho-zin/mobile/src/gateways/files';
import { getDocumentAsync } from 'expo-document-picker';

const secureStorage: Gateways['secureStorage'] = {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure:${key}`)
};

/** The photo picker and the image manipulator work in a browser; expo-file-system and `{uri}` form parts do not. */
const files: Gateways['files'] = {
    ...deviceFiles,
    async pickDocument(mimeTypes) {
        const file = (await getDocumentAsync({ type: mimeTypes })).assets?.[0]?.file;
        if (!file) return null;
        return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, byteCount: file.size };
    },
    async appendFilePart(form, fieldName, { uri, name, mimeType }) {
        const response = await fetch(uri);
        form.append(fieldName, new File([await response.blob()], name, { type: mimeType }));
    }
};

const sharing: Gateways['sharing'] = {
    async shareFile(fileName, { bytes, mimeType }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
    },
    deleteSharedFiles: async () => undefined
};

/** A browser has no dialer and no app settings, so these requests are logged to the console. */
const system: Gateways['system'] = {
    deviceName: 'Trình duyệt',
    openSettings: async () => console.info('openSettings'),
    callPhone: async (phoneNumber) => console.info(`callPhone ${phoneNumber}`),
    setColorScheme: () => undefined
};

const HtmlView: Gateways['HtmlView'] = ({ html, accessibilityLabel }) => (
    <iframe title={accessibilityLabel} srcDoc={html} sandbox="allow-same-origin" style={{ flex: 1, border: 0 }} />
);

const Calendar: Gateways['Calendar'] = ({ date, accessibilityLabel, onSelect }) => (
    <input
        type="date"
        aria-label={accessibilityLabel}
        defaultValue={date}
        onChange={({ target }) => target.value && onSelect(target.value)}
    />
);

/** Stand-ins for the gateways whose native modules do not work in a browser. */
export const browserGateways = { secureStorage, files, sharing, system, HtmlView, Calendar };
