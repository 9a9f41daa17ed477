// The part of expo-sqlite that the adapter calls, on sql.js. As in the native module, executing
// a statement steps it once, and it stays allocated until it is finalized.
import initSqlJs from "sql.js"

const sqlModule = await initSqlJs()

export const openStatements = new Set()

function executeStatement(statement, parameters, readRow) {
  statement.bind(parameters)
  let hasRow = statement.step()
  return {
    getAllSync() {
      const rows = []
      for (; hasRow; hasRow = statement.step()) rows.push(readRow())
      return rows
    },
  }
}

export function openDatabaseSync() {
  const connection = new sqlModule.Database()
  return {
    execSync: source => connection.exec(source),
    prepareSync(source) {
      const statement = connection.prepare(source)
      openStatements.add(statement)
      return {
        executeSync: parameters =>
          executeStatement(statement, parameters, () => statement.getAsObject()),
        executeForRawResultSync: parameters =>
          executeStatement(statement, parameters, () => statement.get()),
        finalizeSync() {
          openStatements.delete(statement)
          statement.free()
        },
      }
    },
  }
}
