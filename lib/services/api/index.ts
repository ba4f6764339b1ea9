import { createApi } from './client';

/** Empty in a browser build that the server itself serves. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';

export const api = createApi(API_URL, (url, init) => fetch(url, init));
