import type { ColorToken } from '@/constants/theme';

/** A path on a 200 by 200 canvas: filled, or stroked when it has a width. */
export type Shape = [color: ColorToken, path: string, strokeWidth?: number];

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function drawBox(x: number, y: number, width: number, height: number, radius = 12): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}V${y + height - radius}` +
    `${arc} ${-radius} ${radius}H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}Z`
  );
}

export const SCENES = {
  questionnaire: [
    ['surfaceRaised', drawBox(52, 42, 88, 116)],
    ['chart', drawBox(76, 34, 40, 18, 8)],
    ['leaf', 'M66 76l5 5 9-10M66 102l5 5 9-10', 5],
    ['border', `M92 77h32M92 103h26M92 129h20${drawCircle(73, 129, 6)}`, 5],
  ],
  score: [
    ['surfaceRaised', drawBox(34, 54, 124, 92, 18)],
    ['leaf', 'M54 124a42 42 0 0 1 12-30', 11],
    ['accent', 'M80 84a42 42 0 0 1 32 0', 11],
    ['primary', 'M126 94a42 42 0 0 1 12 30', 11],
    ['text', 'M96 124l8-22', 5],
    ['text', drawCircle(96, 124, 7)],
  ],
  advice: [
    ['chart', drawBox(32, 68, 128, 76, 10)],
    [
      'surfaceRaised',
      'M96 66C80 54 58 54 40 58v76c18-4 40-4 56 6 16-10 38-10 56-6V58c-18-4-40-4-56 8Z',
    ],
    ['border', 'M96 68v68M53 78q16-2 30 4M53 95q16-2 30 4M53 112q16-2 30 4', 4],
    ['primary', 'M116 58l18-2v40l-9-7-9 8Z'],
  ],
  calendar: [
    ['surfaceRaised', drawBox(44, 50, 104, 100, 14)],
    ['chart', 'M44 78V64a14 14 0 0 1 14-14h76a14 14 0 0 1 14 14v14Z'],
    ['text', 'M70 42v16M122 42v16', 7],
    ['primary', [66, 86, 106].map((x) => drawCircle(x, 100, 7)).join('')],
    ['border', drawCircle(126, 100, 7) + [66, 86, 106].map((x) => drawCircle(x, 126, 7)).join('')],
  ],
  treatments: [
    ['surfaceRaised', drawBox(62, 58, 68, 94, 14)],
    ['chart', drawBox(57, 40, 78, 22, 8)],
    ['leaf', 'M96 88v28M82 102h28', 10],
    ['primary', 'M44 146l12-9', 20],
    ['accent', 'M62 132.5l6-4.5', 20],
  ],
  trends: [
    ['surfaceRaised', drawBox(36, 50, 120, 98, 16)],
    ['primarySoft', drawBox(80, 60, 34, 78, 8)],
    ['chart', 'M54 130v-10M71 130v-26M89 130V76M105 130V92M123 130v-18', 9],
  ],
  appointments: [
    ['surfaceRaised', drawCircle(94, 98, 54)],
    ['border', 'M94 54v6M94 136v6M50 98h6M132 98h6', 5],
    ['chart', 'M94 70v28l19 12', 7],
    ['primary', drawCircle(94, 98, 6)],
  ],
  exams: [
    ['outline', 'M94 136v16M74 154h40', 7],
    ['surfaceRaised', drawBox(36, 48, 118, 88, 14)],
    ['chart', 'M86 62h18l28 48a62 62 0 0 1-74 0Z'],
    ['surfaceRaised', 'M85 82q10 5 20 0M77 99q18 10 36 0', 4],
  ],
  people: [
    ['leaf', `${drawCircle(122, 72, 17)}M92 134v-8a30 30 0 0 1 60 0v8Z`],
    ['chart', `${drawCircle(78, 78, 21)}M40 150v-6a38 38 0 0 1 76 0v6Z`],
  ],
  call: [
    ['chart', 'M122 90l30-18v54l-30-18Z'],
    ['surfaceRaised', drawBox(38, 62, 90, 74, 16)],
    ['leaf', `${drawCircle(83, 90, 13)}M60 136v-5a23 23 0 0 1 46 0v5Z`],
  ],
  file: [
    [
      'surfaceRaised',
      'M66 40h46l28 28v78a12 12 0 0 1-12 12H66a12 12 0 0 1-12-12V52a12 12 0 0 1 12-12Z',
    ],
    ['border', 'M112 40l28 28h-20a8 8 0 0 1-8-8Z'],
    ['chart', 'M96 80v38M81 104l15 15 15-15M78 136h36', 7],
  ],
  search: [
    ['chart', 'M72 118l-26 26', 13],
    ['surfaceRaised', drawCircle(100, 86, 40)],
    ['chart', drawCircle(100, 86, 40), 8],
    ['border', 'M100 64a22 22 0 0 1 22 22', 6],
  ],
  locked: [
    ['chart', 'M70 90V72a25 25 0 0 1 50 0v18', 10],
    ['surfaceRaised', drawBox(50, 84, 90, 70, 16)],
    ['primary', drawCircle(95, 112, 9)],
    ['primary', 'M95 114v16', 7],
  ],
  privacy: [
    ['surfaceRaised', 'M95 38l48 17v42c0 30-20 51-48 63-28-12-48-33-48-63V55Z'],
    ['leaf', 'M74 98l15 15 28-32', 10],
  ],
  waiting: [
    [
      'surfaceRaised',
      'M64 50h62c0 28-10 38-23 49 13 11 23 21 23 49H64c0-28 10-38 23-49-13-11-23-21-23-49Z',
    ],
    ['accent', 'M77 72h36L95 94ZM73 142l22-22 22 22Z'],
    ['chart', 'M58 48h74M58 150h74', 8],
  ],
  offline: [
    ['surfaceRaised', 'M62 132a26 26 0 0 1-2-52 38 38 0 0 1 72-2 27 27 0 0 1 0 54Z'],
    ['chart', 'M56 50l76 96', 8],
  ],
  error: [
    ['surfaceRaised', 'M83 50a14 14 0 0 1 24 0l44 76a14 14 0 0 1-12 21H51a14 14 0 0 1-12-21Z'],
    ['primary', 'M95 78v28', 9],
    ['primary', drawCircle(95, 125, 6)],
  ],
} satisfies Record<string, Shape[]>;
