/** The geometry of the logo, centred on the origin. */
export const PETAL_PATH =
  'M0-11C-9-15-19-25-17-36C-15-46-5-49 0-44C5-49 15-46 17-36C19-25 9-15 0-11Z';
export const PETAL_ANGLES = [0, 72, 144, 216, 288];
export const FLOWER_VIEW_BOX = '-50 -52 100 100';
