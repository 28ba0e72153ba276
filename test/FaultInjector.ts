import type { SqlConnection } from '../src/database/sqlConnection';

/** Wraps a connection so that one chosen statement fails instead of running. */
export class FaultInjector {
  hasFailed = false;
  readonly connection: SqlConnection;
  private remainingStatementCount = Infinity;

  constructor(target: SqlConnection) {
    this.connection = {
      ...target,
      runScript: (sql) => this.runOrFail(() => target.runScript(sql)),
      runStatement: (sql, parameters) => this.runOrFail(() => target.runStatement(sql, parameters)),
      selectRows: (sql, parameters) => this.runOrFail(() => target.selectRows(sql, parameters)),
    };
  }

  /** `statementIndex` 0 is the next statement. */
  failStatement(statementIndex: number): void {
    this.remainingStatementCount = statementIndex;
  }

  private async runOrFail<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    this.remainingStatementCount -= 1;
    if (this.remainingStatementCount !== -1) return runStatement();
    this.hasFailed = true;
    throw new Error('SQLITE_IOERR: injected fault');
  }
}
