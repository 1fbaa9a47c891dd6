export default function createFakeSharing() {
  return {
    sharePdf: jest.fn().mockResolvedValue(),
    shareJson: jest.fn().mockResolvedValue(),
    deleteSharedFiles: jest.fn(),
    shareLink: jest.fn().mockResolvedValue(),
  };
}
