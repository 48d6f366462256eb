export const MAX_COORDINATE_IN = 10_000;
export const MAX_CLEARANCE_IN = 24;
export const MAX_LAYING_LENGTH_IN = 48;
export const MAX_END_STRAIGHT_IN = 1_200;
export const MAX_NAME_LENGTH = 60;
export const MAX_PRICE = 1_000_000;
export const MIN_STOCK_FT = 2;
export const MAX_STOCK_FT = 100;
export const MAX_KERF_IN = 1;
export const MIN_SPACING_FT = 1;
export const MAX_SPACING_FT = 100;

export const MAX_ROUTES = 500;
export const MAX_OBSTACLES = 5_000;
export const MAX_OPENINGS = 20;
export const MAX_PASS_THROUGH_POINTS = 8;
export const MAX_INLINE_FITTINGS = 20;
