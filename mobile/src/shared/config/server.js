import { buildOrigin } from './buildOrigin';

const address = process.env.EXPO_PUBLIC_API_URL || buildOrigin();

/** The server that this build belongs to. The setting may be given with or without its /api. */
export const defaultServer = address.replace(/(\/api)?\/*$/, '');

export const apiUrlOf = (server) => `${server}/api`;
