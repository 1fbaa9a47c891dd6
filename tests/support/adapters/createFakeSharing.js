export default function createFakeSharing() {
  return {
    sharePdf: jest.fn().mockResolvedValue(),
    shareLink: jest.fn().mockResolvedValue(),
  };
}
