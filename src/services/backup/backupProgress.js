// Copying one photo takes about as long as copying this many rows.
const ROWS_PER_PHOTO = 100;

/** Reports copied rows and photos to `onProgress`, as a fraction of what `manifest` lists. */
export function createProgressTracker({ tables, counts }, onProgress) {
  const totalCost = tables.reduce(
    (sum, table) => sum + table.rowCount,
    counts.photoCount * ROWS_PER_PHOTO,
  );
  let completedCost = 0;

  function reportRows(rowCount) {
    completedCost += rowCount;
    return onProgress(Math.min(1, completedCost / totalCost));
  }

  return { reportRows, reportPhoto: () => reportRows(ROWS_PER_PHOTO) };
}
