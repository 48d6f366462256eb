import * as v from 'valibot';

export const LENGTH_UNITS = ['INCHES', 'FEET_INCHES', 'MILLIMETERS'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const SettingsSchema = v.object({ lengthUnit: v.picklist(LENGTH_UNITS) });
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = { lengthUnit: 'INCHES' };
