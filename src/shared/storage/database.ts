type Parameters = (string | number | null)[];

/** The part of expo-sqlite's connection that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: Parameters): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: Parameters): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}
