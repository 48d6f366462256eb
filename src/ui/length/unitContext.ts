import { createContext } from 'react';

import { DEFAULT_SETTINGS, type LengthUnit } from '@/core/model/settings';

export const LengthUnitContext = createContext<LengthUnit>(DEFAULT_SETTINGS.lengthUnit);
