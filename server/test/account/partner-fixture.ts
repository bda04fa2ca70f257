import { randomUUID } from 'node:crypto';
import { foldText, type PartnerRole } from '@kho-zin/contract';
import { TEST_ADDRESS, type TestServer, type TestUser } from '../support';

export async function addPartnerMember({ context }: TestServer, partnerId: string, user: TestUser, role: PartnerRole) {
    await context.db
        .insertInto('partnerMembers')
        .values({ partnerId, userId: user.id, role, createdAt: context.clock.now() })
        .execute();
}

/** Creates a certified partner and returns its id. */
export async function createPartner(server: TestServer, owner: TestUser, listing = TEST_ADDRESS) {
    const id = randomUUID();
    await server.context.db
        .insertInto('partners')
        .values({
            ...listing,
            id,
            foldedName: foldText(listing.name),
            status: 'certified',
            createdAt: server.clock.now()
        })
        .execute();
    await addPartnerMember(server, id, owner, 'owner');
    return id;
}
