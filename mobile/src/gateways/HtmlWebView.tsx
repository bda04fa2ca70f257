import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlViewProps {
    /** A self-contained document: images are data URIs, and scripts do not run. */
    html: string;
    accessibilityLabel: string;
}

export function HtmlWebView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
    return (
        <WebView
            source={{ html }}
            accessibilityLabel={accessibilityLabel}
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
            javaScriptEnabled={false}
            incognito
        />
    );
}
