export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
}
