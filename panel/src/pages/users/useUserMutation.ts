import { adminRoutes, pointsRoutes, type RouteDefinition } from '@kho-zin/contract';
import { useApiMutation } from '../../hooks';

const USER_ROUTES = [adminRoutes.getUser, adminRoutes.listUsers, pointsRoutes.getUserPointsHistory];

/** A mutation that refetches everything that shows a user. */
export function useUserMutation<Route extends RouteDefinition>(
    route: Route,
    successMessage: string,
    onSuccess?: () => void
): ReturnType<typeof useApiMutation<Route>> {
    return useApiMutation(route, { invalidates: USER_ROUTES, successMessage, onSuccess });
}
