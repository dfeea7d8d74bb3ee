import type { PdfDocument } from '@/services/device/pdf';

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(country: string | undefined): PdfDocument['paperSize'] {
  return country && LETTER_COUNTRIES.includes(country) ? 'Letter' : 'A4';
}
