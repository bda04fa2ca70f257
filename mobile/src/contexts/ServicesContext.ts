import { createContext, useContext } from 'react';
import type { AppServices } from '../services';

export const ServicesContext = createContext<AppServices | null>(null);

/** For hooks only: screens and components reach services through a hook. */
export function useServices(): AppServices {
    const services = useContext(ServicesContext);
    if (!services) throw new Error('useServices requires a ServicesContext provider');
    return services;
}
