import { useEffect, useState } from 'react';

/** State that goes back to null `ms` after it was set. */
export function useFleeting<Value>(ms: number, initial: Value | null = null) {
    const [value, setValue] = useState(initial);
    useEffect(() => {
        if (value !== null) {
            const timer = setTimeout(() => setValue(null), ms);
            return () => clearTimeout(timer);
        }
    }, [value, ms]);
    return [value, setValue] as const;
}
