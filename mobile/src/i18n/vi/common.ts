export const common = {
    errors: {
        offline: 'Không kết nối được với Kho Zin. Hãy kiểm tra mạng rồi thử lại.',
        timeout: 'Máy chủ phản hồi quá lâu. Vui lòng thử lại.',
        invalid_response: 'Không đọc được dữ liệu từ máy chủ. Hãy thử lại hoặc cập nhật ứng dụng.',
        unexpected: 'Đã có lỗi xảy ra. Vui lòng thử lại.'
    }
} as const;
