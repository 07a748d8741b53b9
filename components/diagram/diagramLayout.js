// A frontal schematic in diagram units: x grows towards the patient's left, y grows caudally.
export const DIAGRAM_WIDTH = 200;
export const DIAGRAM_HEIGHT = 212;
export const ROOT_START = [100, 5];

export const LUNG_PATHS = [
  'M72 30C58 29 40 46 27 74C13 104 6 150 6 198C6 209 11 211 19 208C40 201 62 201 84 204' +
    'C92 205 95 201 95 193C95 160 96 130 94 104C92 84 92 70 91 56C90 41 83 31 72 30Z',
  'M130 30C144 29 163 44 176 72C189 102 194 150 194 198C194 209 189 211 181 208' +
    'C167 203 152 203 139 205C131 206 128 202 130 194C134 176 130 160 118 148' +
    'C108 138 106 128 107 108C108 88 109 70 110 56C111 41 119 31 130 30Z',
];

/**
 * Each branch runs from its parent's `end` to its own, and tapers to `radius`. `labelDirection`
 * points from the end of a segmental bronchus to its label.
 */
export const BRANCH_LAYOUT = {
  PHARYNX: { end: [100, 11], radius: 5 },
  LARYNX: { end: [100, 19], radius: 5 },
  TRACHEA: { end: [100, 55], radius: 5 },
  CARINA: { end: [100, 66], radius: 5.2 },
  R_MAIN: { end: [88, 88], radius: 4.2 },
  R_UPPER: { end: [65, 79], radius: 2.7 },
  R_B1: { end: [63, 51], radius: 1.4, labelDirection: [0, -1] },
  R_B2: { end: [43, 63], radius: 1.4, labelDirection: [-1, -0.3] },
  R_B3: { end: [38, 89], radius: 1.4, labelDirection: [-1, 0] },
  R_INTERMEDIUS: { end: [79, 113], radius: 3.6 },
  R_MIDDLE: { end: [56, 120], radius: 2.3 },
  R_B4: { end: [31, 115], radius: 1.4, labelDirection: [-1, 0] },
  R_B5: { end: [40, 139], radius: 1.4, labelDirection: [-1, 0.2] },
  R_LOWER: { end: [75, 127], radius: 3.2 },
  R_B6: { end: [89, 136], radius: 1.4, labelDirection: [0.3, 1] },
  R_BASAL: { end: [70, 143], radius: 2.8 },
  R_B7: { end: [82, 168], radius: 1.4, labelDirection: [0.2, 1] },
  R_BASAL_DISTAL: { end: [65, 155], radius: 2.6 },
  R_B8: { end: [32, 164], radius: 1.4, labelDirection: [-1, 0] },
  R_B9_10: { end: [60, 168], radius: 2.2 },
  R_B9: { end: [35, 186], radius: 1.4, labelDirection: [-1, 0.3] },
  R_B10: { end: [62, 190], radius: 1.4, labelDirection: [0, 1] },
  L_MAIN: { end: [132, 97], radius: 3.6 },
  L_UPPER: { end: [147, 92], radius: 2.8 },
  L_UPPER_DIVISION: { end: [149, 75], radius: 2.3 },
  L_B1_2: { end: [140, 51], radius: 1.4, labelDirection: [0, -1] },
  L_B3: { end: [166, 64], radius: 1.4, labelDirection: [1, -0.2] },
  L_LINGULA: { end: [157, 109], radius: 2.2 },
  L_B4: { end: [175, 107], radius: 1.4, labelDirection: [1, 0] },
  L_B5: { end: [169, 133], radius: 1.4, labelDirection: [1, 0.2] },
  L_LOWER: { end: [138, 116], radius: 3.2 },
  L_B6: { end: [121, 124], radius: 1.4, labelDirection: [-1, 0] },
  L_BASAL: { end: [145, 148], radius: 2.7 },
  L_B8: { end: [170, 161], radius: 1.4, labelDirection: [1, 0] },
  L_B9_10: { end: [149, 167], radius: 2.2 },
  L_B9: { end: [169, 185], radius: 1.4, labelDirection: [1, 0.3] },
  L_B10: { end: [148, 190], radius: 1.4, labelDirection: [0, 1] },
};
