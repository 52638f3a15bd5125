export interface Notice {
    /** A Feather icon. */
    icon: 'alert-triangle' | 'bell-off' | 'check' | 'lock' | 'trash-2' | 'volume-2' | 'volume-x';
    text: string;
    action?: { label: string; run: () => void };
}
