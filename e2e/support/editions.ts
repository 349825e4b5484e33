export const EDITIONS = ["free", "paid"] as const;

const port = Number(process.env.E2E_PORT ?? 4310);

/** Where each edition's web build is served. */
export const ADDRESSES = { free: `http://127.0.0.1:${port}`, paid: `http://127.0.0.1:${port + 1}` };
