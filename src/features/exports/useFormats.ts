import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';

import { writeCsv } from '@/core/documents/csv';
import { writeDxf } from '@/core/documents/dxf/dxf';
import { fileStem } from '@/core/documents/fileStem';
import { namesOf, type ExportRequest } from '@/core/documents/job';
import { localDate } from '@/core/documents/localDate';
import { writePdfHtml } from '@/core/documents/pdf/pdf';
import { useSaveFile } from '@/features/files/useSaveFile';
import { useDevices } from '@/features/shell/services';

export interface Format {
  title: string;
  detail: string;
  icon: LucideIcon;
  send(request: ExportRequest, withCost: boolean): Promise<void>;
}

export function useFormats(): Format[] {
  const { printer } = useDevices();
  const saveFile = useSaveFile();
  return [
    {
      title: 'PDF',
      detail: 'Drawings, cuts and materials',
      icon: FileText,
      send: (request, withCost) =>
        printer.print(fileStem(namesOf(request), 'cut sheet'), (printerCss) =>
          writePdfHtml(request, { withCost, date: localDate(new Date()), printerCss }),
        ),
    },
    {
      title: 'CSV',
      detail: 'Lists for a spreadsheet',
      icon: Table,
      send: (request, withCost) =>
        saveFile({ stem: fileStem(namesOf(request), 'takeoff'), extension: 'csv' }, writeCsv(request, { withCost })),
    },
    {
      title: 'DXF',
      detail: 'A 3D model for CAD',
      icon: Box,
      send: (request) => saveFile({ stem: fileStem(namesOf(request), 'model'), extension: 'dxf' }, writeDxf(request)),
    },
  ];
}
