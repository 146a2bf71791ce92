// Both engines cap the parameters of one statement.
const ROWS_PER_STATEMENT = 1000;

export const inChunks = async (list, query) => {
  const results = [];
  for (let start = 0; start < list.length; start += ROWS_PER_STATEMENT) {
    results.push(await query(list.slice(start, start + ROWS_PER_STATEMENT)).execute());
  }
  return results.flat();
};

/** For an upsert: sets each of these columns to the value that was to be inserted. */
export const takeNew = (columns) => (eb) =>
  Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)]));
