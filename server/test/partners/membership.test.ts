import { authRoutes, notificationRoutes, partnerRoutes } from '@kho-zin/contract';
import { createAdmin, createPhotoFile, createUser, setUpTestServer, type ApiClient } from '../support';
import { addPartnerMember, applyAsPartner, createPartner, TEST_PARTNER_LISTING } from '../support/partners';

const server = setUpTestServer();

async function createApplication() {
    const [applicant, admin] = await Promise.all([createUser(server), createAdmin(server)]);
    const application = await applyAsPartner(applicant);
    return { applicant, admin, application, version: application.version, params: { id: application.id } };
}

async function getPhotoStatus(viewer: ApiClient, id: string | undefined) {
    return (await viewer.send(partnerRoutes.getPartnerPhoto, { params: { id } })).status;
}

describe('an application', () => {
    test('gets a partner code and the partner role when it is certified', async () => {
        const { applicant, admin, application, params, version } = await createApplication();
        expect(application).toMatchObject({ status: 'submitted', partnerCode: null, certified: false });
        await admin.call(partnerRoutes.decidePartnerStatus, { params, body: { action: 'certify', version } });
        expect(await applicant.call(authRoutes.getCurrentUser)).toMatchObject({
            role: 'partner',
            partner: { partnerCode: expect.stringMatching(/^DT-\d{4}$/), role: 'owner' }
        });
    });

    test.each([
        ['request_info', 'needs_info'],
        ['reject', 'rejected']
    ] as const)('shows the reason after %s, and can be submitted again', async (action, status) => {
        const { applicant, admin, params, version } = await createApplication();
        await admin.call(partnerRoutes.decidePartnerStatus, { params, body: { action, version, reason: 'Ảnh bị mờ' } });
        expect(await applicant.call(partnerRoutes.getOwnPartner)).toMatchObject({
            partner: { status, statusReason: 'Ảnh bị mờ' }
        });
        expect((await applicant.call(notificationRoutes.listNotifications)).items).toMatchObject([
            { body: 'Ảnh bị mờ' }
        ]);
        expect(await applyAsPartner(applicant)).toMatchObject({
            id: params.id,
            status: 'submitted',
            statusReason: null
        });
    });

    test('cannot be certified in a version that the applicant has since changed', async () => {
        const { applicant, admin, params, version } = await createApplication();
        await applyAsPartner(applicant, { name: 'Tên khác' });
        const error = await admin.callExpectingError(partnerRoutes.decidePartnerStatus, {
            params,
            body: { action: 'certify', version }
        });
        expect(error.code).toBe('stale_version');
    });

    test('cannot be restored, which would skip certification', async () => {
        const { admin, params } = await createApplication();
        const error = await admin.callExpectingError(partnerRoutes.decidePartnerStatus, {
            params,
            body: { action: 'restore' }
        });
        expect(error.code).toBe('partner_status_conflict');
    });

    test('is created once when it is sent twice together', async () => {
        const applicant = await createUser(server);
        const photo = await applicant.call(partnerRoutes.uploadPartnerPhoto, { file: await createPhotoFile() });
        const request = { body: { ...TEST_PARTNER_LISTING, photoIds: [photo.id] } };
        const [first, second] = await Promise.all(
            [1, 2].map(() => applicant.call(partnerRoutes.submitPartnerApplication, request))
        );
        expect(second).toMatchObject({ id: first!.id, photoIds: [photo.id] });
    });

    test('needs a photo', async () => {
        const applicant = await createUser(server);
        const error = await applicant.callExpectingError(partnerRoutes.submitPartnerApplication, {
            body: { ...TEST_PARTNER_LISTING, photoIds: [] }
        });
        expect(error.code).toBe('validation_failed');
    });

    test("cannot use another user's photo", async () => {
        const { application } = await createApplication();
        const otherUser = await createUser(server);
        const body = { ...TEST_PARTNER_LISTING, photoIds: application.photoIds };
        const error = await otherUser.callExpectingError(partnerRoutes.submitPartnerApplication, { body });
        expect(error.code).toBe('partner_photo_missing');
        expect(await otherUser.call(partnerRoutes.getOwnPartner)).toEqual({ partner: null });
    });

    test('shows its photos only to the applicant and admins', async () => {
        const { applicant, admin, application } = await createApplication();
        const viewers = [applicant, admin, await createUser(server)];
        const statuses = await Promise.all(viewers.map((viewer) => getPhotoStatus(viewer, application.photoIds[0])));
        expect(statuses).toEqual([200, 200, 403]);
    });

    test('deletes the photos that a correction drops', async () => {
        const { applicant, application } = await createApplication();
        await applyAsPartner(applicant);
        expect(await getPhotoStatus(applicant, application.photoIds[0])).toBe(404);
    });

    test('is deleted with its photos when it is withdrawn', async () => {
        const { applicant, application } = await createApplication();
        await applicant.call(partnerRoutes.withdrawPartnerApplication);
        expect(await applicant.call(partnerRoutes.getOwnPartner)).toEqual({ partner: null });
        expect(await getPhotoStatus(applicant, application.photoIds[0])).toBe(404);
    });
});

describe('a certified partner', () => {
    test('cannot be withdrawn or overwritten through the application routes', async () => {
        const mechanic = await addPartnerMember(server, (await createPartner(server)).id);
        expect((await mechanic.callExpectingError(partnerRoutes.withdrawPartnerApplication)).code).toBe(
            'partner_status_conflict'
        );
        await expect(applyAsPartner(mechanic)).rejects.toThrow('already_partner_member');
    });

    test('lets only an owner edit the listing', async () => {
        const { id, owner } = await createPartner(server);
        const mechanic = await addPartnerMember(server, id);
        const request = { body: { ...TEST_PARTNER_LISTING, openingHours: 'Cả ngày', version: 1 } };
        expect((await mechanic.callExpectingError(partnerRoutes.updatePartnerListing, request)).status).toBe(403);
        expect(await owner.call(partnerRoutes.updatePartnerListing, request)).toMatchObject({
            openingHours: 'Cả ngày',
            certified: true
        });
    });

    test('refuses a stale edit of the listing', async () => {
        const { owner } = await createPartner(server);
        const request = { body: { ...TEST_PARTNER_LISTING, version: 1 } };
        await owner.call(partnerRoutes.updatePartnerListing, request);
        expect((await owner.callExpectingError(partnerRoutes.updatePartnerListing, request)).code).toBe(
            'stale_version'
        );
    });

    test('admits one mechanic per invitation code', async () => {
        const [{ id, owner }, firstUser, secondUser] = await Promise.all([
            createPartner(server),
            createUser(server),
            createUser(server)
        ]);
        const { code } = await owner.call(partnerRoutes.createPartnerInvitation);
        await firstUser.call(partnerRoutes.joinPartner, { body: { code } });
        expect(await firstUser.call(authRoutes.getCurrentUser)).toMatchObject({
            partnerId: id,
            partner: { role: 'mechanic' }
        });
        expect((await secondUser.callExpectingError(partnerRoutes.joinPartner, { body: { code } })).code).toBe(
            'invitation_invalid'
        );
    });

    test('hides contacts and invitation codes from mechanics', async () => {
        const { id, owner } = await createPartner(server);
        await owner.call(partnerRoutes.createPartnerInvitation);
        const mechanic = await addPartnerMember(server, id);
        expect(await mechanic.call(partnerRoutes.getPartnerTeam)).toMatchObject({
            members: [
                { role: 'owner', contact: null },
                { role: 'mechanic', contact: null }
            ],
            invitations: []
        });
    });

    test('ends the access of a removed mechanic at once', async () => {
        const { id, owner } = await createPartner(server);
        const mechanic = await addPartnerMember(server, id);
        await owner.call(partnerRoutes.removePartnerMember, { params: { userId: mechanic.id } });
        expect((await mechanic.callExpectingError(partnerRoutes.listRedemptions)).status).toBe(403);
    });

    test('lets its only owner leave only after a handover', async () => {
        const { id, owner } = await createPartner(server);
        const mechanic = await addPartnerMember(server, id);
        expect((await owner.callExpectingError(partnerRoutes.leavePartner)).code).toBe('team_needs_owner');
        await owner.call(partnerRoutes.setPartnerMemberRole, {
            params: { userId: mechanic.id },
            body: { role: 'owner' }
        });
        await owner.call(partnerRoutes.leavePartner);
        expect(await mechanic.call(partnerRoutes.getOwnPartner)).toMatchObject({ partner: { userId: mechanic.id } });
    });
});
