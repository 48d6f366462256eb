import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_CSS, PAGE_MARGIN_PT, type Printer } from './printer.types';
import { shareFile } from './shareSheet';

const margins = { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT };

export const printer: Printer = {
  async print(stem, htmlWith) {
    // iOS takes its margins as an option. Android takes them from the page, which its system font size would reflow.
    const { uri } = await printToFileAsync(
      Platform.OS === 'ios' ? { html: htmlWith(''), margins } : { html: htmlWith(PAGE_MARGIN_CSS), textZoom: 100 },
    );
    await shareFile({ stem, extension: 'pdf' }, (file) => new File(uri).move(file));
  },
};
