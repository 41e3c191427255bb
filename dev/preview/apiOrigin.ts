export const API_ORIGIN: string = import.meta.env.API_ORIGIN;
