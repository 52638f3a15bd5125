/** Whether `whole` already has each of these fields. It runs on every event, so it builds nothing. */
export function matchesFields<Value>(whole: Value, fields: Partial<Value>): boolean {
    for (const key in fields) {
        if (fields[key] !== whole[key]) {
            return false;
        }
    }
    return true;
}
