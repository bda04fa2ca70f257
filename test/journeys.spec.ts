import { expect, test } from './support';
import { AppJourney, PanelJourney } from './support/journey';

const STORE_NAME = 'Phụ tùng Chợ Lớn';

// Each test opens dozens of screens.
test.describe.configure({ timeout: 360_000 });

test('a guest browses the catalog, and is asked to sign in for the rest', async ({ openApp }) => {
    const app = new AppJourney(await openApp());

    await app.visitScreen('Tìm tên, mã phụ tùng', '/search', async () => {
        await app.openScreen('má phanh', '/search');
        await app.visitScreen(app.getByTestId('product-card', 'Bộ má phanh trước'), '/products/*', async () => {
            await app.visitScreen('Xem vị trí trên sơ đồ', '/diagrams/*');
            await app.visitScreen(/mã hàng/, '/stores/*');
            await app.visitScreen('Nhắn cho cửa hàng', '/sign-in');
        });
    });
    await app.visitScreen(/^Air Blade$/, '/lines/*', () =>
        app.visitScreen('Mã xe K66', '/models/K66', () =>
            app.visitScreen('Bộ nồi sau', '/diagrams/*', () => app.visitScreen('22535-', '/products/*'))
        )
    );
    await app.visitScreen(app.page.getByRole('button', { name: 'Xem tất cả' }).last(), '/stores', () =>
        app.visitScreen(STORE_NAME, '/stores/*', () => app.visitScreen('Tìm trong cửa hàng', '/search'))
    );
    await app.visitScreen('Điểm lắp đặt miễn phí', '/partners');
    await app.visitScreen('Bảng vàng tư vấn', '/consultants');
    await app.visitScreen('Giỏ hàng', '/cart');

    await app.openTab('Đơn hàng', '/orders');
    await app.visitScreen('Đăng nhập', '/sign-in', () => app.visitScreen('Quên mật khẩu', '/forgot-password'));
    await app.openTab('Tin nhắn', '/chats');
    await app.visitScreen('Tạo tài khoản', '/register', () => app.visitScreen('Điều khoản', '/terms'));
    await app.openTab('Tài khoản', '/account');
    await app.visitScreen('Bảng tra cứu', '/reference');
    await app.visitScreen('Ngôn ngữ và giao diện', '/preferences');
    await app.visitScreen('Điều khoản sử dụng', '/terms');
    await app.visitScreen('Quyền riêng tư', '/privacy');
    await app.openTab('Trang chủ', '/');
});

test('a self-repairer follows an order to its voucher and an installer', async ({ openApp }) => {
    const app = new AppJourney(await openApp({ account: 'retail' }));

    await app.visitScreen(app.getShortcut('Xe của tôi'), '/bikes');
    await app.visitScreen(app.getShortcut('Điểm lắp'), '/partners');
    await app.visitScreen(app.getShortcut('Phiếu lắp'), '/vouchers', () =>
        app.visitScreen(app.getByTestId('voucher-card'), '/vouchers/*', async () => {
            await app.visitScreen('Tìm điểm lắp đặt', '/partners');
            await app.visitScreen('Đơn hàng KZ', '/orders/*', async () => {
                await app.visitScreen('SV-', '/vouchers/*');
                await app.visitScreen('Đã xác minh', '/stores/*');
                await app.visitScreen('Nhắn cho cửa hàng', '/chat/*');
            });
        })
    );

    await app.openTab('Đơn hàng', '/orders');
    await app.visitScreen('Thanh toán ngay', '/payment/*');
    await app.openTab('Đang giao', '/orders');
    await app.visitScreen('Theo dõi và nhận hàng', '/orders/*', () =>
        app.visitScreen('Biên bản bàn giao', '/document')
    );
    await app.visitScreen('Thông báo', '/notifications', () => app.visitScreen(/KZ\d+/, '/orders/*'));

    await app.openTab('Trang chủ', '/');
    await app.openScreen(app.getShortcut('Tra sơ đồ'), '/diagrams');
    await app.openTab('Trang chủ', '/');
});

test('a garage mechanic opens each shortcut and each Account row', async ({ openApp }) => {
    const app = new AppJourney(await openApp({ account: 'c04', cameraDenied: true }));

    await app.visitScreen(app.getShortcut('Quét vào giỏ'), '/scanner');
    await app.visitScreen(app.getShortcut('Mua lại'), '/frequent-parts');
    await app.visitScreen(/Xem \d+ sơ đồ/, '/models/*');
    await app.openTab('Tin nhắn', '/chats');
    await app.visitScreen(app.getByTestId('conversation-row', STORE_NAME), '/chat/*', () =>
        app.visitScreen('22535-', '/products/*')
    );

    await app.openTab('Tài khoản', '/account');
    await app.visitScreen('Hạng giá', '/tier');
    await app.visitScreen('Điểm thưởng', '/points', () => app.visitScreen(/KZ\d+/, '/orders/*'));
    await app.visitScreen('Xe của tôi', '/bikes');
    await app.visitScreen('Phiếu lắp đặt', '/vouchers');
    await app.visitScreen('Hàng hay mua', '/frequent-parts');
    await app.visitScreen('Sổ địa chỉ', '/account/addresses', () =>
        app.visitScreen('Thêm địa chỉ', '/account/addresses/edit')
    );
    await app.visitScreen('Tìm điểm lắp đặt', '/partners');
    await app.visitScreen('Bảng vàng tư vấn', '/consultants');
    await app.visitScreen('Làm đối tác lắp đặt', '/partner-application', () =>
        app.visitScreen('Bắt đầu đăng ký', '/partner-application/form')
    );
    await app.visitScreen('Hồ sơ và bảo mật', '/account/profile', async () => {
        await app.visitScreen('c04@example.test', '/account/logins/email');
        await app.visitScreen('Đổi mật khẩu', '/account/password');
        await app.visitScreen('Thiết bị đã đăng nhập', '/account/devices');
    });
    await app.visitScreen('Cài đặt thông báo', '/notifications/settings');
    await app.visitScreen('Xóa tài khoản', '/account/deletion');
    await app.openTab('Trang chủ', '/');
});

test('a distributor reaches the trade tools, an invoice and a repeat order', async ({ openApp }) => {
    const app = new AppJourney(await openApp({ account: 'c01' }));

    await app.visitScreen(app.getByTestId('home-tier-card'), '/tier', () => app.visitScreen('Lịch sử điểm', '/points'));
    await app.visitScreen(app.getShortcut('Đặt nhanh'), '/quick-order', () =>
        app.visitScreen('Hàng hay mua', '/frequent-parts')
    );
    await app.visitScreen(app.getShortcut('Bảng giá'), '/exports');
    await app.visitScreen(app.getShortcut('Mã thay thế'), '/reference');

    await app.openTab('Tài khoản', '/account');
    await app.visitScreen('Loại hình', '/business-type');
    await app.visitScreen('Đặt hàng nhanh', '/quick-order');
    await app.visitScreen('Thông tin hóa đơn VAT', '/account/invoice');
    await app.visitScreen('Xuất bảng giá', '/exports');
    await app.visitScreen('Mở cửa hàng', '/store-application', () =>
        app.visitScreen('Bắt đầu đăng ký', '/store-application/form')
    );

    await app.openTab('Đơn hàng', '/orders');
    await app.openTab('Đã giao', '/orders');
    await app.visitScreen(/KZ\d+/, '/orders/*', async () => {
        await app.visitScreen('Hóa đơn VAT', '/orders/*/invoices', () => app.visitScreen('Bản nháp', '/document'));
        await app.visitScreen('Mua lại', '/quick-order', async () => {
            await app.openScreen('Thêm vào giỏ', '/cart');
            await app.visitScreen(/^Mua hàng$/, '/checkout/*');
        });
    });
    await app.openTab('Trang chủ', '/');
});

test('store staff open each screen of dealer mode and switch back', async ({ openApp }) => {
    const app = new AppJourney(await openApp({ account: 'staff' }));

    await app.openTab('Tài khoản', '/account');
    await app.openScreen('Chuyển sang bán hàng', '/dealer/orders');
    await app.visitScreen('Tạo đợt giao', '/dealer/orders/*/batch');
    await app.visitScreen(/KZ\d+/, '/dealer/orders/*', () => app.visitScreen('Nhắn cho khách', '/chat/*'));
    await app.openTab('Chứng từ', '/dealer/payments');
    await app.visitScreen(/KZ\d+/, '/dealer/orders/*');
    await app.openTab('Kho hàng', '/dealer/stock');
    await app.visitScreen('Thêm sản phẩm', '/dealer/listing');
    await app.openTab('Tin nhắn', '/dealer/chats');
    await app.visitScreen(app.getByTestId('conversation-row', 'Gara Bình Minh'), '/chat/*', () =>
        app.visitScreen('trên sơ đồ', '/diagrams/*')
    );

    await app.openTab('Cửa hàng', '/dealer/store');
    await app.visitScreen('Đối soát điểm', '/dealer/points-statement');
    await app.visitScreen('Hóa đơn VAT', '/dealer/invoices');
    await app.visitScreen('Cài đặt cửa hàng', '/dealer/settings', async () => {
        await app.visitScreen('Gian hàng', '/dealer/settings/storefront');
        await app.visitScreen('Phí giao hàng', '/dealer/settings/shipping');
        await app.visitScreen('Tài khoản nhận tiền', '/dealer/settings/bank', () =>
            app.visitScreen('Đổi tài khoản', '/dealer/settings/bank/new')
        );
    });
    await app.visitScreen(/^Nhân viên/, '/dealer/team');
    await app.visitScreen('Đánh giá của khách', '/dealer/reviews', () => app.visitScreen(/KZ\d+/, '/dealer/orders/*'));
    await app.visitScreen('Xem trang cửa hàng', '/stores/*');
    await app.openScreen('Chuyển sang mua hàng', '/');
});

test("a store's notification opens its order in dealer mode", async ({ openApp }) => {
    const app = new AppJourney(await openApp({ account: 'staff' }));

    await app.openScreen('Thông báo', '/notifications');
    await app.openScreen(/KZ\d+/, '/dealer/orders/*');
    await app.openScreen('Quay lại', '/dealer/orders');
});

test('a partner mechanic opens each screen of partner mode and switches back', async ({ openApp }) => {
    const app = new AppJourney(await openApp({ account: 'partner' }));

    await app.openScreen(app.getShortcut('Nhận phiếu'), '/partner/redeem');
    await app.visitScreen('Thông báo', '/notifications');
    await app.openScreen('Xem tất cả', '/partner/history');
    await app.openTab('Tài khoản', '/partner/account');
    await app.visitScreen('Sửa thông tin tiệm', '/partner/listing');
    await app.visitScreen('Thợ của tiệm', '/partner/team');
    await app.visitScreen('Hồ sơ và bảo mật', '/account/profile');
    await app.openScreen('Chuyển sang mua hàng', '/');

    await app.openTab('Tài khoản', '/account');
    await app.openScreen('Chuyển sang đối tác lắp đặt', '/partner/redeem');
});

test('an admin opens each section of the panel', async ({ openPanel }) => {
    const panel = new PanelJourney(await openPanel());

    await panel.openSection('Đơn hàng', '/orders');
    await panel.openSection('Duyệt thanh toán', '/payments');
    await panel.openSection('Hoàn tiền và đối soát', '/finance');
    await panel.openSection('Đại lý', '/stores');
    await panel.openSection('Đối tác', '/partners');
    await panel.openSection('Báo cáo vi phạm', '/reports');
    await panel.openSection('Sản phẩm và kho', '/products');
    await panel.openSection('Nhập và xuất', '/imports');
    await panel.openSection('Sơ đồ phụ tùng', '/diagrams');
    await panel.openSection('Bảng tra cứu', '/reference');
    await panel.openSection('Từ điển tìm kiếm', '/lexicon');
    await panel.openSection('Bảng vàng tư vấn', '/consultants');
    await panel.openSection('Người dùng và điểm', '/users');
    await panel.openSection('Nhật ký thao tác', '/audit');
    await panel.openSection('Tác vụ nền', '/jobs');
    await panel.openSection('Cài đặt', '/settings');
    await panel.openSection('Tổng quan', '');
});

test('an admin follows the links between an order, its buyer, its store and its products', async ({ openPanel }) => {
    const page = await openPanel();
    const panel = new PanelJourney(page);
    const rows = page.locator('tbody tr');

    await panel.followLink('/orders?status=delivered', 'Đơn hàng');
    await expect(rows.filter({ hasNotText: 'Đã giao' })).toHaveCount(0);
    await panel.followLink('/orders/', /^KZ\d+/);
    const buyerName = await panel.getLink('/users/').innerText();
    await panel.followLink('/users/', buyerName);
    await panel.followLink('/orders?buyerId=', 'Đơn hàng');
    await expect(rows.filter({ hasNotText: buyerName })).toHaveCount(0);

    await panel.followLink('/orders/', /^KZ\d+/);
    const storeName = await panel.getLink('/stores/').innerText();
    await panel.followLink('/stores/', storeName);
    await panel.followLink('/products?storeId=', 'Sản phẩm và kho');
    await expect(rows.first()).toContainText(storeName);
    await expect(rows.filter({ hasNotText: storeName })).toHaveCount(0);
});
