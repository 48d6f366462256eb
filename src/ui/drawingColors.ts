import { useColorScheme } from 'react-native';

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
    WALL: '#6F7A84',
    COLUMN: '#7C68AE',
    EQUIPMENT: '#2F7FAE',
    PIPE: '#3B8C6E',
    ROUTE: '#A9703F',
    stressed: '#B98200',
    fault: '#C62E24',
  },
  shade: '#141A26',
  shine: '#FFFFFF',
  shadow: '#141A2617',
  litFace: '#FFFFFF66',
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
    WALL: '#8F9BA6',
    COLUMN: '#A996DE',
    EQUIPMENT: '#5CAEDD',
    PIPE: '#62BF9C',
    ROUTE: '#D39B69',
    stressed: '#FFC61A',
    fault: '#FF7A70',
  },
  shade: '#05070B',
  shine: '#FFFFFF',
  shadow: '#00000047',
  litFace: '#FFFFFF14',
  floor: '#1C2226',
  grid: '#2F373E',
  room: '#5F6A74',
  shell: '#C9A254',
  veil: '#232E37',
};

export function useDrawingColors(): DrawingColors {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
