// Renders docs/contact-sheet.jpg: every branch point, lesion form and effect.
import { loadAirway } from '../../airway/model';
import { getNodes } from '../../airway/tree';
import airwayRecords from '../../assets/airway.json';
import { LESION_FORMS } from '../../simulation/lesionShape';
import { createCenterlineFrame, createLesionFrame, createViewpointFrame } from './poses';
import { writeSheet } from './sheet';

const EXPIRATION_MS = 1900;

loadAirway(airwayRecords);

const larynx = createViewpointFrame('LARYNX');
const carina = createViewpointFrame('CARINA');
const biopsy = createLesionFrame('nodular', 'basic');
const createForceps = (progress) => ({ progress, distanceMm: 6 });

const tiles = [
  { caption: 'Larynx, inspiration', frame: larynx },
  { caption: 'Larynx, expiration', frame: { ...larynx, timeMs: EXPIRATION_MS } },
  { caption: 'Vocal cords', frame: createCenterlineFrame('LARYNX', 8) },
  { caption: 'Trachea', frame: createCenterlineFrame('TRACHEA', 60) },
  ...getNodes()
    .filter(({ children }) => children.length > 1)
    .map(({ labelEn, children }) => ({
      caption: labelEn,
      frame: createViewpointFrame(children[0].id),
    })),
  { caption: 'Inside right B6', frame: createCenterlineFrame('R_B6', 9) },
  ...['basic', 'standard'].flatMap((difficulty) =>
    LESION_FORMS.map((form) => ({
      caption: `Lesion: ${form}, ${difficulty}`,
      frame: createLesionFrame(form, difficulty),
    })),
  ),
  { caption: 'Forceps, open', frame: { ...biopsy, effects: { forceps: createForceps(0.36) } } },
  {
    caption: 'Forceps, closed',
    frame: { ...biopsy, effects: { forceps: createForceps(0.72), bleeding: 0.4 } },
  },
  { caption: 'Bleed', frame: { ...biopsy, effects: { bleeding: 1, blood: 1 } } },
  { caption: 'Spray', frame: { ...carina, effects: { spray: 0.9, blur: 0.3 } } },
  { caption: 'Lens before suction', frame: { ...carina, effects: { blur: 0.9 } } },
  {
    caption: 'Cough',
    frame: { ...createCenterlineFrame('TRACHEA', 60), timeMs: 30, effects: { cough: 1 } },
  },
  { caption: 'Wall contact', frame: { ...carina, effects: { contact: 1 } } },
];

writeSheet('docs/contact-sheet.jpg', tiles, { columnCount: 6, tileSizePx: 320 });
