export type Cancel = () => void;

export type Subscribe<Payload = void> = (listener: (payload: Payload) => void) => Cancel;
