import { useServices } from '../contexts/ServicesContext';
import type { Gateways } from '../gateways';

/** Returns the component that shows an HTML string and fills its parent. */
export function useHtmlView(): Gateways['HtmlView'] {
    return useServices().gateways.HtmlView;
}
