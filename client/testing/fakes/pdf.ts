import type { PdfService } from '@/services/device/pdf';

export function createFakePdfService(): jest.Mocked<PdfService> {
  return { sharePdf: jest.fn().mockResolvedValue(undefined) };
}
