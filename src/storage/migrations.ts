/**
 * Schema version N is what the first N of these make. A released one is never edited: add the next, and a fixture.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    currency TEXT NOT NULL,
    minX REAL, minY REAL, minZ REAL, maxX REAL, maxY REAL, maxZ REAL
  ) STRICT;

  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    name TEXT NOT NULL,
    material TEXT NOT NULL,
    size TEXT,
    elbowMode TEXT NOT NULL,
    forceAlign TEXT NOT NULL,
    clearanceIn REAL NOT NULL,
    gridStepIn REAL NOT NULL,
    rollingOffsets INTEGER NOT NULL,
    fewestElbows INTEGER NOT NULL,
    neverRise INTEGER NOT NULL,
    layingLengthsFor TEXT,
    status TEXT NOT NULL,
    failReason TEXT,
    failObstacleId TEXT,
    failRoomSide TEXT,
    solvedAt TEXT,
    solvedDimensions TEXT,
    checklist TEXT
  ) STRICT;
  CREATE INDEX routesByProject ON routes (projectId);

  CREATE TABLE nodes (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    role TEXT NOT NULL,
    x REAL, y REAL, z REAL,
    face TEXT,
    conn TEXT,
    source TEXT NOT NULL,
    straightIn REAL NOT NULL,
    hubKind TEXT,
    hubLayingLengthIn REAL,
    UNIQUE (routeId, role)
  ) STRICT;

  CREATE TABLE passThroughPoints (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    x REAL NOT NULL, y REAL NOT NULL, z REAL NOT NULL,
    source TEXT NOT NULL
  ) STRICT;
  CREATE INDEX passThroughPointsByRoute ON passThroughPoints (routeId);

  CREATE TABLE inlineFittings (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    kind TEXT NOT NULL,
    layingLengthIn REAL NOT NULL,
    fromRole TEXT NOT NULL,
    distanceIn REAL NOT NULL
  ) STRICT;
  CREATE INDEX inlineFittingsByRoute ON inlineFittings (routeId);

  CREATE TABLE segments (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    x1 REAL NOT NULL, y1 REAL NOT NULL, z1 REAL NOT NULL,
    x2 REAL NOT NULL, y2 REAL NOT NULL, z2 REAL NOT NULL,
    ctcIn REAL NOT NULL,
    cutIn REAL NOT NULL
  ) STRICT;
  CREATE INDEX segmentsByRoute ON segments (routeId);

  CREATE TABLE fittingUses (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
    type TEXT NOT NULL,
    angleDeg INTEGER NOT NULL,
    atSeq INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX fittingUsesByRoute ON fittingUses (routeId);

  CREATE TABLE obstacles (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    minX REAL NOT NULL, minY REAL NOT NULL, minZ REAL NOT NULL,
    maxX REAL NOT NULL, maxY REAL NOT NULL, maxZ REAL NOT NULL,
    sourceRouteId TEXT REFERENCES routes ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX obstaclesByProject ON obstacles (projectId);
  CREATE INDEX obstaclesBySourceRoute ON obstacles (sourceRouteId);

  CREATE TABLE openings (
    id TEXT PRIMARY KEY,
    obstacleId TEXT NOT NULL REFERENCES obstacles ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    through TEXT NOT NULL,
    isRound INTEGER NOT NULL,
    minX REAL NOT NULL, minY REAL NOT NULL, minZ REAL NOT NULL,
    maxX REAL NOT NULL, maxY REAL NOT NULL, maxZ REAL NOT NULL
  ) STRICT;
  CREATE INDEX openingsByObstacle ON openings (obstacleId);

  CREATE TABLE prices (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    material TEXT NOT NULL,
    size TEXT NOT NULL,
    pipePerFt REAL, elbow90 REAL, elbow45 REAL, coupling REAL, adapter REAL, "union" REAL, valve REAL, hanger REAL,
    stockLenFt REAL NOT NULL,
    kerfIn REAL NOT NULL,
    hangerSpacingFt REAL NOT NULL,
    riserSpacingFt REAL NOT NULL,
    UNIQUE (projectId, material, size)
  ) STRICT;

  CREATE TABLE customFittings (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    material TEXT NOT NULL,
    size TEXT NOT NULL,
    dimensions TEXT NOT NULL,
    UNIQUE (projectId, material, size)
  ) STRICT;

  CREATE TABLE rememberedFittings (
    id TEXT PRIMARY KEY,
    material TEXT NOT NULL,
    size TEXT NOT NULL,
    dimensions TEXT NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;
  `,
];
