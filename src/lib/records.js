/** Returns the list with the record of the same id replaced, or with the record prepended if there is none. */
export function upsertRecord(records, record) {
  return records.some(({ id }) => id === record.id)
    ? records.map((existingRecord) => (existingRecord.id === record.id ? record : existingRecord))
    : [record, ...records];
}
