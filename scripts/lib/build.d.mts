export function bundleServer(outdir?: string): Promise<void>;
export function ensureAirportTable(): Promise<void>;
