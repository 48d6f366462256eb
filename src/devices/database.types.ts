export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** `onWaiting` is called when something else holds the database. The promise then resolves once it lets go. */
export type OpenDatabase = (onWaiting: () => void) => Promise<Database>;

export const DATABASE_NAME = 'plumbing-route-planner.db';
