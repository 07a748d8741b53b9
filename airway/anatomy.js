export const LEVELS = ['upper', 'trachea', 'carina', 'main', 'trunk', 'lobar', 'segmental'];

export const SIDES = ['R', 'L'];

export const ZONES = [
  'upper_airway',
  'trachea',
  'R_main',
  'L_main',
  'R_upper',
  'R_middle',
  'R_lower',
  'L_upper',
  'L_lower',
];

/** The segmental bronchi in inspection order. */
export const SEGMENT_IDS = [
  ...['B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7', 'B8', 'B9', 'B10'].map((name) => `R_${name}`),
  ...['B1_2', 'B3', 'B4', 'B5', 'B6', 'B8', 'B9', 'B10'].map((name) => `L_${name}`),
];

/** Left B1+2 is one bronchus that supplies two segments. */
export const DOUBLE_SEGMENT_ID = 'L_B1_2';

export const LOBAR_IDS = ['R_UPPER', 'R_MIDDLE', 'R_LOWER', 'L_UPPER', 'L_LOWER'];

/** Nodes whose posterior wall is the flat membrane. */
export const MEMBRANOUS_IDS = ['TRACHEA', 'CARINA', 'R_MAIN', 'L_MAIN', 'R_INTERMEDIUS'];

export const REQUIRED_IDS = [
  'PHARYNX',
  'LARYNX',
  ...MEMBRANOUS_IDS,
  ...LOBAR_IDS,
  'L_UPPER_DIVISION',
  'L_LINGULA',
  'R_BASAL',
  'R_BASAL_DISTAL',
  'R_B9_10',
  'L_BASAL',
  'L_B9_10',
  ...SEGMENT_IDS,
];
