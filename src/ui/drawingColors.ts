import { use } from 'react';

import { IsDarkContext } from './theme';

const LIGHT = {
  /** What pipe and fittings are made of. The edge keeps a pale one clear of the canvas. */
  finishes: {
    PVC: { fill: '#F1F0E8', stroke: '#343C43' },
    CU_SOLDER: { fill: '#D67F45', stroke: '#5E2C10' },
    CU_PRESS: { fill: '#C8683F', stroke: '#57230F' },
    CU_COMP: { fill: '#DC9255', stroke: '#613413' },
    brass: { fill: '#C2A353', stroke: '#54420F' },
    handle: { fill: '#D5372C', stroke: '#63130D' },
    existing: { fill: '#9BA5AD', stroke: '#4A535A' },
    stale: { fill: '#DDE0E2', stroke: '#7A4B00' },
    selected: { fill: '#FFC61A', stroke: '#15191C' },
  },
  obstacles: {
    WALL: { fill: '#C5CCD2', stroke: '#6F7A84' },
    COLUMN: { fill: '#CFC5E8', stroke: '#7C68AE' },
    EQUIPMENT: { fill: '#AFD2E8', stroke: '#2F7FAE' },
    PIPE: { fill: '#B2DCC9', stroke: '#3B8C6E' },
    ROUTE: { fill: '#E6CBB0', stroke: '#A9703F' },
    stressed: { fill: '#FFDF80', stroke: '#B98200' },
    fault: { fill: '#F5A9A2', stroke: '#C62E24' },
  },
  shade: '#141A26',
  shine: '#FFFFFF',
  shadow: '#10284A1A',
  litFace: '#FFFFFFB3',
  shadedFace: '#10284A40',
  floor: '#E9ECEE',
  grid: '#CFD5DA',
  room: '#8E98A1',
  shell: '#B5872B',
  /** Laid over pipe that is behind an obstacle. */
  veil: '#D3DCE3',
};

export type DrawingColors = typeof LIGHT;

const DARK: DrawingColors = {
  finishes: {
    PVC: { fill: '#E2E2DA', stroke: '#4B545B' },
    CU_SOLDER: { fill: '#DE8850', stroke: '#53260C' },
    CU_PRESS: { fill: '#D2724A', stroke: '#4E1F0C' },
    CU_COMP: { fill: '#E29B60', stroke: '#562D0F' },
    brass: { fill: '#C9AB5C', stroke: '#4B3A0B' },
    handle: { fill: '#E8493D', stroke: '#58100A' },
    existing: { fill: '#7F8A93', stroke: '#262C31' },
    stale: { fill: '#454D54', stroke: '#FFCE73' },
    selected: { fill: '#FFC61A', stroke: '#FFF3CC' },
  },
  obstacles: {
    WALL: { fill: '#3B444C', stroke: '#8F9BA6' },
    COLUMN: { fill: '#453D63', stroke: '#A996DE' },
    EQUIPMENT: { fill: '#234A63', stroke: '#5CAEDD' },
    PIPE: { fill: '#235041', stroke: '#62BF9C' },
    ROUTE: { fill: '#553D28', stroke: '#D39B69' },
    stressed: { fill: '#6E5710', stroke: '#FFC61A' },
    fault: { fill: '#7A2A24', stroke: '#FF7A70' },
  },
  shade: '#05070B',
  shine: '#FFFFFF',
  shadow: '#00000047',
  litFace: '#DCEBFF2E',
  shadedFace: '#00000099',
  floor: '#1C2226',
  grid: '#2F373E',
  room: '#5F6A74',
  shell: '#C9A254',
  veil: '#232E37',
};

export function useDrawingColors(): DrawingColors {
  return use(IsDarkContext) ? DARK : LIGHT;
}
