import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { moveTo } from './files/disk';
import { readLocale } from './locale';

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const MARGIN = 48;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];

/** This sets the paper and its margins. The HTML should set neither, and load nothing. */
export type Pdf = { write(path: string, html: string): Promise<void> };

export const pdf: Pdf = {
  async write(path, html) {
    const paper = LETTER_REGIONS.includes(readLocale().regionCode ?? '') ? LETTER : A4;
    const { uri } = await printToFileAsync({
      ...paper,
      // Android takes its margins from the page, and iOS from the option.
      html: Platform.OS === 'android' ? `${html}<style>@page{margin:${MARGIN}pt}</style>` : html,
      margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      // Otherwise Android prints at the phone's text size.
      textZoom: 100,
    });
    await moveTo(path, new File(uri));
  },
};
